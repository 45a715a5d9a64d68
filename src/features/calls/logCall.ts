import type { AppThunk } from '../../store';
import { enqueueWrite, selectRecords } from '../../sync';
import { toPlainDate } from '../../utils/plainDates';
import { selectCurrentUser } from '../auth/identitySlice';
import { removeCallDraft, type CallDraft } from './callDrafts';
import { buildCreateCallWrite, buildUpdateFollowUpWrite } from './callWrites';
import { addFollowUp, listDueFollowUps } from './followUps';
import { isConversation, type CallOutcome, type PhoneCall } from './types';

/**
 * Enqueues the call and its follow-up, removes `draft` and resolves to the call's id. The account's
 * due follow-ups are completed if the user reached someone or set a new follow-up.
 */
export function logCall(draft: CallDraft & { outcome: CallOutcome }): AppThunk<Promise<string>> {
  return async (dispatch, getState, { platform: { random } }) => {
    const { accountId, contactId, calledAt, outcome, minutes, followUp } = draft;
    const call: PhoneCall = {
      id: random.createUuid(),
      userId: selectCurrentUser(getState()).id,
      accountId,
      contactId,
      calledAt,
      outcome,
      durationSeconds: isConversation(outcome) && minutes ? Number(minutes) * 60 : null,
      note: draft.note.trim() || null,
    };
    const writes = [buildCreateCallWrite(call)];
    if (isConversation(outcome) || followUp) {
      const followUps = selectRecords(getState(), 'followUps');
      for (const due of listDueFollowUps(followUps, toPlainDate(calledAt))) {
        if (due.accountId === accountId) {
          writes.push(buildUpdateFollowUpWrite(due.id, { completedAt: calledAt }));
        }
      }
    }
    await Promise.all([
      ...writes.map(write => dispatch(enqueueWrite(write))),
      followUp && dispatch(addFollowUp(accountId, followUp)),
    ]);
    dispatch(removeCallDraft(accountId));
    return call.id;
  };
}
