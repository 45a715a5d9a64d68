import type { DashboardView } from '../../features/dashboards/view';
import type { RouteTable } from '../../navigation';

export type DashboardsParams = {
  Dashboards: DashboardView | undefined;
};

export const dashboardsRoutes: RouteTable<DashboardsParams> = {
  Dashboards: {
    loadComponent: async () => (await import('./DashboardsScreen')).DashboardsScreen,
    path: 'dashboards',
    section: 'Dashboards',
    access: 'everyone',
  },
};
