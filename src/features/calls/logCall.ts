import type { AppThunk } from '../../store';
import { enqueueWrite, selectRecords, type Write } from '../../sync';
import { toPlainDate, type PlainDate } from '../../utils/plainDates';
import { selectCurrentUser } from '../auth/identitySlice';
import { buildCallWrite, buildFollowUpCompletionWrite, buildFollowUpWrite } from './callWrites';
import { listDueFollowUps } from './followUps';
import { isConversation, type CallOutcome, type PhoneCall } from './types';

export const MAX_FOLLOW_UP_TEXT_LENGTH = 500;

/** Who was called and when. */
export type CallAttempt = Pick<PhoneCall, 'accountId' | 'contactId' | 'calledAt'>;

export interface CallDraft {
  outcome: CallOutcome | null;
  /** Digits, or empty for an unknown duration. */
  minutes: string;
  note: string;
  followUpDate: PlainDate | null;
  followUpText: string;
}

export const EMPTY_CALL_DRAFT: CallDraft = {
  outcome: null,
  minutes: '',
  note: '',
  followUpDate: null,
  followUpText: '',
};

/**
 * Enqueues the call and its follow-up, and resolves to the call's id. The account's due follow-ups
 * are completed if the user reached someone or set a new follow-up.
 */
export function logCall(
  attempt: CallAttempt,
  draft: CallDraft & { outcome: CallOutcome },
): AppThunk<Promise<string>> {
  return async (dispatch, getState, { platform: { random } }) => {
    const { accountId, calledAt } = attempt;
    const { outcome, followUpDate } = draft;
    const userId = selectCurrentUser(getState()).id;
    const call: PhoneCall = {
      ...attempt,
      id: random.createUuid(),
      userId,
      outcome,
      durationSeconds: isConversation(outcome) && draft.minutes ? Number(draft.minutes) * 60 : null,
      note: draft.note.trim() || null,
    };
    const writes: Write[] = [buildCallWrite(call)];

    if (isConversation(outcome) || followUpDate) {
      const followUps = selectRecords(getState(), 'followUps');
      for (const followUp of listDueFollowUps(followUps, toPlainDate(calledAt))) {
        if (followUp.accountId === accountId) {
          writes.push(buildFollowUpCompletionWrite(followUp.id, calledAt));
        }
      }
    }
    if (followUpDate) {
      writes.push(
        buildFollowUpWrite({
          id: random.createUuid(),
          accountId,
          userId,
          dueDate: followUpDate,
          text: draft.followUpText.trim(),
          completedAt: null,
        }),
      );
    }
    await Promise.all(writes.map(write => dispatch(enqueueWrite(write))));
    return call.id;
  };
}
