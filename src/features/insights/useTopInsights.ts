import { useMemo } from 'react';
import { useCurrentUser, useRecords } from '../../hooks';
import { useListInsightsQuery } from '../../services/generatedApi';

/** Returns the user's id if they own an account, whose insights they then see first. */
export function useAccountOwnerId(): string | undefined {
  const userId = useCurrentUser().id;
  const accounts = useRecords('accounts');
  const isOwner = useMemo(
    () => accounts.some(account => account.ownerUserId === userId && !account.archived),
    [accounts, userId],
  );
  return isOwner ? userId : undefined;
}

/** Queries the best open insights of the user's own accounts, or of all if they own none. */
export function useTopInsights(limit: number) {
  return useListInsightsQuery({ ownerUserId: useAccountOwnerId(), limit });
}
