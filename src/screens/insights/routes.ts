import type { RouteTable } from '../../navigation';
import { InsightsScreen } from './InsightsScreen';

export type InsightsParams = {
  Insights: undefined;
};

export const insightsRoutes: RouteTable<InsightsParams> = {
  Insights: {
    component: InsightsScreen,
    path: 'insights',
    section: 'Insights',
    access: 'everyone',
  },
};
