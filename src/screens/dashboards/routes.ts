import type { DashboardView } from '../../features/dashboards/view';
import type { RouteTable } from '../../navigation';
import { DashboardsScreen } from './DashboardsScreen';

export type DashboardsParams = {
  Dashboards: DashboardView | undefined;
};

export const dashboardsRoutes: RouteTable<DashboardsParams> = {
  Dashboards: {
    component: DashboardsScreen,
    path: 'dashboards',
    section: 'Dashboards',
    access: 'everyone',
  },
};
