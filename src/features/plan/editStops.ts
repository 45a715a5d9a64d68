import type { AppThunk } from '../../store';
import { enqueueWrite } from '../../sync';
import type { PlainDate } from '../../utils/plainDates';
import { selectCurrentUser } from '../auth/identitySlice';
import { buildAddStopWrite, buildRemoveStopWrite, getNextOrder } from './planWrites';
import { getDayStops, MAX_PLAN_NOTE_LENGTH, selectPlan } from './stops';

/** Appends a stop to `date` for each of `accountIds`, in order. */
export function addStops(
  date: PlainDate,
  accountIds: string[],
  note?: string | null,
): AppThunk<Promise<unknown>> {
  return (dispatch, getState, { platform }) => {
    const firstOrder = getNextOrder(getDayStops(selectPlan(getState()), date));
    const writes = accountIds.map((accountId, index) =>
      buildAddStopWrite({
        id: platform.random.createUuid(),
        userId: selectCurrentUser(getState()).id,
        accountId,
        date,
        order: firstOrder + index,
        note: note?.slice(0, MAX_PLAN_NOTE_LENGTH) ?? null,
      }),
    );
    return Promise.all(writes.map(write => dispatch(enqueueWrite(write))));
  };
}

/** Removes the stops of `date` at `accountIds`. An account without a stop is ignored. */
export function removeStops(date: PlainDate, accountIds: string[]): AppThunk<Promise<unknown>> {
  return (dispatch, getState) =>
    Promise.all(
      getDayStops(selectPlan(getState()), date)
        .filter(stop => accountIds.includes(stop.accountId))
        .map(stop => dispatch(enqueueWrite(buildRemoveStopWrite(stop)))),
    );
}
