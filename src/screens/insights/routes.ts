import type { RouteTable } from '../../navigation';

export type InsightsParams = {
  Insights: undefined;
};

export const insightsRoutes: RouteTable<InsightsParams> = {
  Insights: {
    loadComponent: async () => (await import('./InsightsScreen')).InsightsScreen,
    path: 'insights',
    section: 'Insights',
    access: 'everyone',
  },
};
