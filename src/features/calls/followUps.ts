import type { AppThunk } from '../../store';
import { enqueueWrite } from '../../sync';
import type { PlainDate } from '../../utils/plainDates';
import { selectCurrentUser } from '../auth/identitySlice';
import { buildCreateFollowUpWrite } from './callWrites';
import type { FollowUp } from './types';

export const MAX_FOLLOW_UP_TEXT_LENGTH = 500;

export type FollowUpInput = Pick<FollowUp, 'dueDate' | 'text'>;

export function listOpenFollowUps(followUps: readonly FollowUp[]): FollowUp[] {
  return followUps
    .filter(followUp => !followUp.completedAt)
    .sort((first, second) => (first.dueDate + first.id < second.dueDate + second.id ? -1 : 1));
}

/** Returns the open follow-ups dated up to `today`, oldest first. */
export function listDueFollowUps(followUps: readonly FollowUp[], today: PlainDate): FollowUp[] {
  return listOpenFollowUps(followUps).filter(followUp => followUp.dueDate <= today);
}

export function addFollowUp(accountId: string, input: FollowUpInput): AppThunk<Promise<unknown>> {
  return (dispatch, getState, { platform }) => {
    const followUp = {
      id: platform.random.createUuid(),
      accountId,
      userId: selectCurrentUser(getState()).id,
      dueDate: input.dueDate,
      text: input.text.trim(),
      completedAt: null,
    };
    return dispatch(enqueueWrite(buildCreateFollowUpWrite(followUp)));
  };
}
