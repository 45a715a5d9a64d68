import { skipToken } from '@reduxjs/toolkit/query';

import type { Account } from '../../../features/accounts/types';
import { useCurrentUser, useMergedRecords, useRecords } from '../../../hooks';
import { useListContactsQuery } from '../../../services/generatedApi';
import { MAX_PAGE_SIZE } from '../../../services/paging';

/** Returns the account's contacts by name. Those of an unassigned market are fetched. */
export function useAccountContacts(account: Account) {
  const isReplicated = useCurrentUser().marketIds.includes(account.marketId);
  const query = useListContactsQuery(
    isReplicated ? skipToken : { accountId: account.id, limit: MAX_PAGE_SIZE },
  );
  const replicated = useRecords('contacts').filter(contact => contact.accountId === account.id);
  const contacts = useMergedRecords('contacts', replicated, query.currentData?.items);
  return {
    contacts: contacts.sort((first, second) => first.name.localeCompare(second.name)),
    /** The fetch, or null if the replica holds the contacts. */
    query: isReplicated ? null : query,
  };
}
