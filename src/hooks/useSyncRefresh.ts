import { useCallback, useState } from 'react';

import { syncRequested } from '../sync';
import { pullChanges } from '../sync/pullChanges';
import { useAppDispatch } from './useAppStore';

/** Returns the props of pull to refresh for a list of replicated records. */
export function useSyncRefresh() {
  const dispatch = useAppDispatch();
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = useCallback(async () => {
    setRefreshing(true);
    const pull = dispatch(pullChanges());
    dispatch(syncRequested());
    await pull;
    setRefreshing(false);
  }, [dispatch]);
  return { refreshing, onRefresh };
}
