import type { RouteTable } from '../../navigation';
import { UnbuiltScreen } from '../../navigation/UnbuiltScreen';

export type DashboardsParams = {
  Dashboards: undefined;
};

export const dashboardsRoutes: RouteTable<DashboardsParams> = {
  Dashboards: {
    component: UnbuiltScreen,
    path: 'dashboards',
    section: 'Dashboards',
    access: 'everyone',
  },
};
