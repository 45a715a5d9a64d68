import { skipToken } from '@reduxjs/toolkit/query';
import { useDeferredValue, useMemo } from 'react';

import { getAccountIndex } from '../../../features/accounts/accountIndex';
import { searchAccounts } from '../../../features/accounts/searchAccounts';
import {
  useAppSelector,
  useCurrentUser,
  useDebouncedValue,
  useIsOnline,
  useRecords,
} from '../../../hooks';
import type { Coordinates } from '../../../platform';
import { useListAccountsQuery } from '../../../services/generatedApi';
import { MAX_PAGE_SIZE } from '../../../services/paging';
import { useVisitStatusContext } from '../useVisitStatusContext';

const SERVER_SEARCH_DELAY_MS = 300;
const MIN_SERVER_QUERY_LENGTH = 3;
const MAX_SERVER_QUERY_LENGTH = 200;

/** The replica lacks the contacts of unassigned markets, so the server searches those markets. */
function useServerMatchIds(query: string, isArchived: boolean): ReadonlySet<string> | undefined {
  const { marketIds } = useCurrentUser();
  const isOnline = useIsOnline();
  const search = useDebouncedValue(query, SERVER_SEARCH_DELAY_MS);
  const unassignedMarketIds = useRecords('markets')
    .map(market => market.id)
    .filter(id => !marketIds.includes(id));
  const isNeeded =
    isOnline &&
    unassignedMarketIds.length > 0 &&
    search === query &&
    search.length >= MIN_SERVER_QUERY_LENGTH &&
    search.length <= MAX_SERVER_QUERY_LENGTH;
  const { currentData } = useListAccountsQuery(
    isNeeded
      ? { search, marketId: unassignedMarketIds, archived: isArchived, limit: MAX_PAGE_SIZE }
      : skipToken,
  );
  return useMemo(
    () => currentData && new Set(currentData.items.map(account => account.id)),
    [currentData],
  );
}

/** Applies `query` and the stored filters and sort order to the replica's accounts. */
export function useAccountSearch(query: string, position: Coordinates | null) {
  const { filters, sort } = useAppSelector(state => state.accountList);
  const index = getAccountIndex(useRecords('accounts'), useRecords('contacts'));
  const statusContext = useVisitStatusContext();
  const deferredQuery = useDeferredValue(query.trim());
  const additionalMatchIds = useServerMatchIds(deferredQuery, filters.isArchived);
  const accounts = useMemo(
    () =>
      searchAccounts(index, {
        query: deferredQuery,
        filters,
        sort,
        position,
        statusContext,
        additionalMatchIds,
      }),
    [additionalMatchIds, deferredQuery, filters, index, position, sort, statusContext],
  );
  return { accounts, filters, sort, statusContext, hasAnyAccount: index.length > 0 };
}
