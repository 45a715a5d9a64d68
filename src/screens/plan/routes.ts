import type { RouteTable } from '../../navigation';
import { PlanScreen } from './PlanScreen';

export type PlanParams = {
  /** `date` selects a day and its week, and defaults to today. */
  Plan: { date?: string } | undefined;
};

export const planRoutes: RouteTable<PlanParams> = {
  Plan: { component: PlanScreen, path: 'plan', section: 'Plan', access: 'everyone' },
};
