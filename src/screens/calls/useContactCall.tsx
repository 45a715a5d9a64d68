import { useState } from 'react';

import type { Contact } from '../../features/accounts/types';
import type { CallAttempt } from '../../features/calls/logCall';
import { useExternalApps } from '../../hooks';
import { LogCallSheet } from './LogCallSheet';

/**
 * `startCall` dials a contact and opens the log sheet; `openCallLog` only opens the sheet.
 * The caller renders `callSheet`.
 */
export function useContactCall() {
  const { dialPhone } = useExternalApps();
  const [attempt, setAttempt] = useState<CallAttempt | null>(null);

  function openCallLog(accountId: string, contactId: string | null = null) {
    setAttempt({ accountId, contactId, calledAt: new Date().toISOString() });
  }

  function startCall(contact: Contact) {
    if (contact.phone) dialPhone(contact.phone);
    openCallLog(contact.accountId, contact.id);
  }

  const callSheet = attempt && <LogCallSheet attempt={attempt} onClose={() => setAttempt(null)} />;
  return { startCall, openCallLog, callSheet };
}

export type ContactCall = ReturnType<typeof useContactCall>;
