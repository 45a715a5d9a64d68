import { useCallback } from 'react';

import { syncRequested } from '../sync';
import { pullChanges } from '../sync/pullChanges';
import { useAppDispatch } from './useAppStore';

/** Returns the `onRefresh` of a screen of replicated records. It resolves when the pull ends. */
export function useSyncRefresh(): () => Promise<unknown> {
  const dispatch = useAppDispatch();
  return useCallback(() => {
    const pull = dispatch(pullChanges());
    dispatch(syncRequested());
    return pull;
  }, [dispatch]);
}
