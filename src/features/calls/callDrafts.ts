import type { AppThunk, RootState } from '../../store';
import { saveDraft, selectDraft } from '../../sync';
import type { FollowUpInput } from './followUps';
import type { CallOutcome, PhoneCall } from './types';

const DRAFT_KEY = 'calls/unlogged';

/** A call that is not logged yet. It is stored, because the system may end the app during a call. */
export interface CallDraft extends Pick<PhoneCall, 'accountId' | 'contactId' | 'calledAt'> {
  outcome: CallOutcome | null;
  /** Digits, or empty for an unknown duration. */
  minutes: string;
  note: string;
  followUp: FollowUpInput | null;
}

type CallDraftsByAccountId = Partial<Record<string, CallDraft>>;

const NO_DRAFTS: CallDraftsByAccountId = {};

export function selectCallDrafts(state: RootState): CallDraftsByAccountId {
  return selectDraft<CallDraftsByAccountId>(state, DRAFT_KEY) ?? NO_DRAFTS;
}

export function hasCallInput({ outcome, note, followUp }: CallDraft): boolean {
  return outcome !== null || note !== '' || followUp !== null;
}

/** Changes `fields` of the account's draft. A new draft is an empty one that starts now. */
export function saveCallDraft(accountId: string, fields: Partial<CallDraft> = {}): AppThunk {
  return (dispatch, getState) => {
    const drafts = selectCallDrafts(getState());
    const draft = drafts[accountId] ?? {
      accountId,
      contactId: null,
      calledAt: new Date().toISOString(),
      outcome: null,
      minutes: '',
      note: '',
      followUp: null,
    };
    return dispatch(saveDraft(DRAFT_KEY, { ...drafts, [accountId]: { ...draft, ...fields } }));
  };
}

export function removeCallDraft(accountId: string): AppThunk {
  return (dispatch, getState) => {
    const drafts = { ...selectCallDrafts(getState()) };
    delete drafts[accountId];
    return dispatch(saveDraft(DRAFT_KEY, drafts));
  };
}
