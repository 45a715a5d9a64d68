import type { RecordOf } from '../../sync';
import type { Account } from './types';

export const VISIT_STATUSES = ['planned', 'recent', 'due', 'overdue', 'never'] as const;
export type VisitStatus = (typeof VISIT_STATUSES)[number];

const DAY_MS = 86_400_000;
const DUE_INTERVAL_FRACTION = 0.75;

export interface VisitStatusContext {
  /** Local midnight of the current day. */
  startOfTodayMs: number;
  intervalDaysByTier: Record<Account['tier'], number>;
  plannedTodayIds: ReadonlySet<string>;
}

export function getIntervalDaysByTier(
  org: RecordOf<'orgs'>,
): VisitStatusContext['intervalDaysByTier'] {
  return { A: org.visitIntervalDaysA, B: org.visitIntervalDaysB, C: org.visitIntervalDaysC };
}

/** Returns -Infinity for an account without a visit, which makes it older than any other. */
export function getLastVisitMs({ lastVisitAt }: Pick<Account, 'lastVisitAt'>): number {
  return lastVisitAt ? Date.parse(lastVisitAt) : -Infinity;
}

/** Counts calendar days: a visit at any time yesterday is 1 day old. */
export function countDaysSince(lastVisitMs: number, startOfTodayMs: number): number {
  return Math.max(0, Math.ceil((startOfTodayMs - lastVisitMs) / DAY_MS));
}

export function getVisitStatus(
  account: Pick<Account, 'id' | 'tier' | 'lastVisitAt'>,
  context: VisitStatusContext,
  lastVisitMs = getLastVisitMs(account),
): VisitStatus {
  const dayCount = countDaysSince(lastVisitMs, context.startOfTodayMs);
  // A stop that was visited today no longer needs the rep's attention.
  if (dayCount > 0 && context.plannedTodayIds.has(account.id)) return 'planned';
  if (dayCount === Infinity) return 'never';
  const intervalDays = context.intervalDaysByTier[account.tier];
  if (dayCount > intervalDays) return 'overdue';
  return dayCount >= intervalDays * DUE_INTERVAL_FRACTION ? 'due' : 'recent';
}
