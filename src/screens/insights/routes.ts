import type { RouteTable } from '../../navigation';
import { UnbuiltScreen } from '../../navigation/UnbuiltScreen';

export type InsightsParams = {
  Insights: undefined;
};

export const insightsRoutes: RouteTable<InsightsParams> = {
  Insights: { component: UnbuiltScreen, path: 'insights', section: 'Insights', access: 'everyone' },
};
