import type { RouteTable } from '../../navigation';

export type PlanParams = {
  /** `date` selects a day and its week, and defaults to today. */
  Plan: { date?: string } | undefined;
};

export const planRoutes: RouteTable<PlanParams> = {
  Plan: {
    loadComponent: async () => (await import('./PlanScreen')).PlanScreen,
    path: 'plan',
    section: 'Plan',
    access: 'everyone',
  },
};
