import type { RouteTable } from '../../navigation';
import { UnbuiltScreen } from '../../navigation/UnbuiltScreen';

export type PlanParams = {
  Plan: undefined;
};

export const planRoutes: RouteTable<PlanParams> = {
  Plan: { component: UnbuiltScreen, path: 'plan', section: 'Plan', access: 'everyone' },
};
