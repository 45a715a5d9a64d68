import { useState } from 'react';

import type { Contact } from '../../features/accounts/types';
import { saveCallDraft } from '../../features/calls/callDrafts';
import { useAppDispatch, useExternalApps } from '../../hooks';
import { LogCallSheet } from './LogCallSheet';

/**
 * `startCall` dials a contact and opens the log sheet; `openCallLog` only opens the sheet, on the
 * account's unlogged call if it has one. The caller renders `callSheet`.
 */
export function useContactCall() {
  const dispatch = useAppDispatch();
  const { dialPhone } = useExternalApps();
  const [openAccountId, setOpenAccountId] = useState<string | null>(null);

  function openCallLog(accountId: string) {
    dispatch(saveCallDraft(accountId));
    setOpenAccountId(accountId);
  }

  function startCall({ id, accountId, phone }: Contact) {
    dispatch(saveCallDraft(accountId, { contactId: id, calledAt: new Date().toISOString() }));
    setOpenAccountId(accountId);
    if (phone) dialPhone(phone);
  }

  const callSheet = openAccountId && (
    <LogCallSheet accountId={openAccountId} onClose={() => setOpenAccountId(null)} />
  );
  return { startCall, openCallLog, callSheet };
}
