import { addListener } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';
import { useAppDispatch, useRealtimeEvent } from '../../hooks';
import { generatedApi } from '../../services/generatedApi';

export const REFRESH_DELAY_MS = 3000;

/**
 * Returns a number that increases shortly after the server reports new data. Events within
 * `REFRESH_DELAY_MS` count once, and events while not `isActive` wait until it is.
 */
export function useDataVersion(isActive: boolean): number {
  const dispatch = useAppDispatch();
  const [version, setVersion] = useState(0);
  const [isStale, setIsStale] = useState(false);
  useRealtimeEvent('data.changed', () => setIsStale(true));
  useRealtimeEvent('insight.updated', () => setIsStale(true));

  // Events are lost while the WebSocket is down, and `onOnline` marks its reconnection.
  useEffect(
    () =>
      dispatch(
        addListener({
          actionCreator: generatedApi.internalActions.onOnline,
          effect: () => setIsStale(true),
        }),
      ),
    [dispatch],
  );

  useEffect(() => {
    if (!isStale || !isActive) {
      return undefined;
    }
    const timer = setTimeout(() => {
      setIsStale(false);
      setVersion(version + 1);
    }, REFRESH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isActive, isStale, version]);

  return version;
}
