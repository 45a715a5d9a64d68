import { EMPTY_CALL_DRAFT, type CallDraft } from '../../features/calls/logCall';
import { useDraft } from '../../hooks';

/** The log is a stored draft, because the system may end the app while the dialer is in front. */
export function useCallDraft(accountId: string) {
  const {
    draft = EMPTY_CALL_DRAFT,
    setDraft,
    clearDraft,
  } = useDraft<CallDraft>(`call/${accountId}`);
  const updateDraft = (fields: Partial<CallDraft>) => setDraft({ ...draft, ...fields });
  return { draft, updateDraft, clearDraft };
}
