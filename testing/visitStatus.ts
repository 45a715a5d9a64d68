import moment from 'moment';

import type { VisitStatusContext } from '../src/features/accounts/visitStatus';

export const STATUS_CONTEXT: VisitStatusContext = {
  startOfTodayMs: moment().startOf('day').valueOf(),
  intervalDaysByTier: { A: 14, B: 30, C: 60 },
  plannedTodayIds: new Set(),
};

/** Returns local noon, `dayCount` calendar days before today. */
export function getNoonDaysAgo(dayCount: number): string {
  return moment().subtract(dayCount, 'days').startOf('day').hour(12).toISOString();
}
