import type { ReactNode } from 'react';

import type { Account, Contact } from '../../features/accounts/types';
import { useExternalApps } from '../../hooks/useExternalApps';

/** Returns the call action of an account's screens. The caller renders `callSheet`. */
export function useContactCall(_account: Account): {
  startCall: (contact: Contact) => void;
  callSheet: ReactNode;
} {
  const { dialPhone } = useExternalApps();
  return { startCall: contact => contact.phone && dialPhone(contact.phone), callSheet: null };
}
