import { createSelector } from '@reduxjs/toolkit';

import { selectRecords, selectRecordsById, type RecordOf, type SyncRootState } from '../../sync';
import { toPlainDate, type PlainDate } from '../../utils/plainDates';

export const MAX_STOPS_PER_DAY = 20;
export const MAX_PLAN_NOTE_LENGTH = 1000;

export interface Stop extends RecordOf<'plannedVisits'> {
  account: RecordOf<'accounts'>;
  /** The user's completed visit to the account on the stop's date. */
  completedVisit?: RecordOf<'visits'>;
}

export type Plan = Record<PlainDate, Stop[] | undefined>;

const NO_STOPS: Stop[] = [];

export function getDayStops(plan: Plan, date: PlainDate): Stop[] {
  return plan[date] ?? NO_STOPS;
}

export function hasStopAt(stops: Stop[], accountId: string): boolean {
  return stops.some(stop => stop.accountId === accountId);
}

export function countFreeSlots(stops: Stop[]): number {
  return Math.max(0, MAX_STOPS_PER_DAY - stops.length);
}

/** A stop is missed once its date has passed without a completed visit. */
export function getStopStatus({ date, completedVisit }: Stop, today: PlainDate) {
  if (completedVisit) return 'visited';
  return date < today ? 'missed' : 'upcoming';
}

/** Returns the account's stops from `firstDate` on that are not visited yet, earliest first. */
export function listUpcomingStops(plan: Plan, accountId: string, firstDate: PlainDate): Stop[] {
  return Object.keys(plan)
    .filter(date => date >= firstDate)
    .sort()
    .flatMap(date => getDayStops(plan, date))
    .filter(stop => stop.accountId === accountId && !stop.completedVisit);
}

function findCompletedVisit(stop: RecordOf<'plannedVisits'>, visits: RecordOf<'visits'>[] = []) {
  return visits.find(
    visit => visit.userId === stop.userId && toPlainDate(visit.checkInAt) === stop.date,
  );
}

const selectCompletedVisitsByAccount = createSelector(
  [(state: SyncRootState) => selectRecords(state, 'visits')],
  visits => {
    const visitsByAccountId: Record<string, RecordOf<'visits'>[] | undefined> = {};
    for (const visit of visits.filter(({ status }) => status === 'completed')) {
      (visitsByAccountId[visit.accountId] ??= []).push(visit);
    }
    return visitsByAccountId;
  },
);

/** Returns the user's stops by date, in visiting order. */
export const selectPlan = createSelector(
  [
    (state: SyncRootState) => selectRecords(state, 'plannedVisits'),
    (state: SyncRootState) => selectRecordsById(state, 'accounts'),
    selectCompletedVisitsByAccount,
  ],
  (plannedVisits, accountsById, visitsByAccountId): Plan => {
    const plan: Plan = {};
    for (const stop of [...plannedVisits].sort((first, second) => first.order - second.order)) {
      const account = accountsById[stop.accountId];
      const stops = (plan[stop.date] ??= []);
      // A stop that is pending here may already have arrived from another device, with its own id.
      if (account && !hasStopAt(stops, account.id)) {
        const completedVisit = findCompletedVisit(stop, visitsByAccountId[account.id]);
        stops.push({ ...stop, account, completedVisit });
      }
    }
    return plan;
  },
);

/** Returns the user's completed visits on `date` that no stop of that day covers, oldest first. */
export function listUnplannedVisits(
  visits: readonly RecordOf<'visits'>[],
  plan: Plan,
  userId: string,
  date: PlainDate,
) {
  const stops = getDayStops(plan, date);
  return visits
    .filter(visit => visit.userId === userId && visit.status === 'completed')
    .filter(visit => !hasStopAt(stops, visit.accountId) && toPlainDate(visit.checkInAt) === date)
    .sort((first, second) => Date.parse(first.checkInAt) - Date.parse(second.checkInAt));
}

export function selectDayNote(state: SyncRootState, date: PlainDate) {
  return selectRecords(state, 'dayNotes').find(note => note.date === date);
}
