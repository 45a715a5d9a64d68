import { createSelector } from '@reduxjs/toolkit';

import type { Location, Position } from '../../platform';
import type { AppThunk, RootState } from '../../store';
import {
  createRecord,
  enqueueWrite,
  selectRecord,
  selectRecords,
  updateRecord,
  type RecordOf,
} from '../../sync';
import { computeDistanceM } from '../../utils/geo';
import type { Account } from '../accounts/types';
import { getLastVisitMs } from '../accounts/visitStatus';
import { selectCurrentUser } from '../auth/identitySlice';
import { submitNoteDraft } from '../notes/notes';

export type Visit = RecordOf<'visits'>;

/** Equal to the server's limit, so that an offline check-in shows the flag that it will get. */
const FLAG_DISTANCE_M = 300;
const FIX_TIMEOUT_MS = 8000;
const MAX_PLAUSIBLE_DURATION_MS = 4 * 3_600_000;

export const selectOpenVisit = createSelector(
  [(state: RootState) => selectRecords(state, 'visits'), selectCurrentUser],
  (visits, user) => visits.find(visit => visit.status === 'open' && visit.userId === user.id),
);

/** Returns null for a visit without a check-out. */
export function getVisitSeconds({ checkInAt, checkOutAt }: Visit): number | null {
  return checkOutAt ? (Date.parse(checkOutAt) - Date.parse(checkInAt)) / 1000 : null;
}

/** True if an open visit has run so long that its owner probably forgot to check out. */
export function isLeftOpen({ checkInAt }: Visit, nowMs: number): boolean {
  return nowMs - Date.parse(checkInAt) > MAX_PLAUSIBLE_DURATION_MS;
}

/** Asks for permission if it is undetermined. Resolves to null without permission or a fix. */
export async function requestFix(location: Location): Promise<Position | null> {
  const permission = await location.permission.request();
  return permission === 'granted' ? location.getPosition(FIX_TIMEOUT_MS) : null;
}

/** Opens a visit and resolves to its id, or to the id of a visit that opened during the fix. */
export function checkIn(account: Account): AppThunk<Promise<string>> {
  return async (dispatch, getState, { platform }) => {
    const checkInAt = new Date().toISOString();
    const position = await requestFix(platform.location);
    const openVisit = selectOpenVisit(getState());
    if (openVisit) return openVisit.id;

    const visitCreate = {
      id: platform.random.createUuid(),
      accountId: account.id,
      checkInAt,
      checkInLat: position?.lat ?? null,
      checkInLng: position?.lng ?? null,
      checkInAccuracyM: position?.accuracyM ?? null,
    };
    const distanceM = position && Math.round(computeDistanceM(position, account));
    const visit: Visit = {
      ...visitCreate,
      userId: selectCurrentUser(getState()).id,
      status: 'open',
      checkOutAt: null,
      distanceM,
      flagged: distanceM !== null && distanceM > FLAG_DISTANCE_M,
    };
    await dispatch(
      enqueueWrite({
        endpoint: 'createVisit',
        args: { visitCreate },
        changes: [createRecord('visits', visit)],
      }),
    );
    return visit.id;
  };
}

/** Saves the visit's unsaved note and ends the visit. Only completing moves `lastVisitAt`. */
export function endVisit(
  visit: Visit,
  status: 'completed' | 'abandoned',
  checkOutMs = Date.now(),
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(submitNoteDraft({ accountId: visit.accountId, visitId: visit.id }));
    const isCompleted = status === 'completed';
    const visitUpdate = {
      status,
      checkOutAt: isCompleted ? new Date(checkOutMs).toISOString() : null,
    };
    const account = selectRecord(getState(), 'accounts', visit.accountId);
    const accountChanges =
      isCompleted && account && getLastVisitMs(account) < Date.parse(visit.checkInAt)
        ? [updateRecord('accounts', account.id, { lastVisitAt: visit.checkInAt })]
        : [];
    await dispatch(
      enqueueWrite({
        endpoint: 'updateVisit',
        args: { visitId: visit.id, visitUpdate },
        changes: [updateRecord('visits', visit.id, visitUpdate), ...accountChanges],
      }),
    );
  };
}
