import { addListener } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent } from 'react';

import type { RealtimeEvent } from '../services/RealtimeConnection';
import { realtimeEventReceived } from '../sync';
import { useAppDispatch } from './useAppStore';

/** Calls `onEvent` for each server event of `type` while the component is mounted. */
export function useRealtimeEvent(
  type: RealtimeEvent['type'],
  onEvent: (event: RealtimeEvent) => void,
): void {
  const dispatch = useAppDispatch();
  const handleEvent = useEffectEvent(onEvent);
  useEffect(
    () =>
      dispatch(
        addListener({
          actionCreator: realtimeEventReceived,
          effect: ({ payload: event }) => {
            if (event.type === type) {
              handleEvent(event);
            }
          },
        }),
      ),
    [dispatch, type],
  );
}
