import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import { usePlatform, type PermissionStatus, type Position } from '../platform';

const FIX_TIMEOUT_MS = 10_000;

/**
 * Returns the device's position, read when the screen gains focus or the app returns to the
 * foreground. Only `requestPosition` shows the permission prompt.
 */
export function usePosition() {
  const { location } = usePlatform();
  const [permission, setPermission] = useState<PermissionStatus>('undetermined');
  const [position, setPosition] = useState<Position | null>(null);

  const readPosition = useCallback(
    async (status: PermissionStatus) => {
      setPermission(status);
      const fix = status === 'granted' ? await location.getPosition(FIX_TIMEOUT_MS) : null;
      if (fix || status !== 'granted') setPosition(fix);
      return fix;
    },
    [location],
  );

  useFocusEffect(
    useCallback(() => {
      const refreshPosition = async () => readPosition(await location.permission.getStatus());
      refreshPosition();
      const subscription = AppState.addEventListener('change', state => {
        if (state === 'active') refreshPosition();
      });
      return () => subscription.remove();
    }, [location, readPosition]),
  );

  const requestPosition = useCallback(
    async () => readPosition(await location.permission.request()),
    [location, readPosition],
  );

  return {
    position,
    isDenied: permission === 'denied' || permission === 'unavailable',
    requestPosition,
  };
}

export type PositionState = ReturnType<typeof usePosition>;
