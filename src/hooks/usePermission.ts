import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { Permission, PermissionStatus } from '../platform';

/** Tracks a permission, also across a change in the system settings. `status` is null at first. */
export function usePermission(permission: Permission) {
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    const readStatus = () => permission.getStatus().then(setStatus, () => setStatus('unavailable'));
    readStatus();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        readStatus();
      }
    });
    return () => subscription.remove();
  }, [permission]);

  const requestPermission = useCallback(async () => {
    const result = await permission.request().catch(() => 'unavailable' as const);
    setStatus(result);
    return result;
  }, [permission]);

  return { status, requestPermission };
}
