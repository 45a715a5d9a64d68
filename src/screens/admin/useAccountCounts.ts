import { useMemo } from 'react';

import { countByIds } from '../../features/admin/listRows';
import { useRecords } from '../../hooks';

/** Returns the number of unarchived accounts by market, distributor or owner id. */
export function useAccountCounts() {
  const accounts = useRecords('accounts');
  return useMemo(
    () =>
      countByIds(accounts, account =>
        account.archived ? [] : [account.marketId, account.ownerUserId, ...account.distributorIds],
      ),
    [accounts],
  );
}
