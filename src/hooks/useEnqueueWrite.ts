import { useCallback } from 'react';

import { useToast } from '../components';
import { enqueueWrite, type Write } from '../sync';
import { useAppDispatch } from './useAppStore';
import { useErrorMessage } from './useErrorMessage';

/** Returns a function that enqueues a write. If storage fails, it says so and resolves false. */
export function useEnqueueWrite(): (write: Write) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  return useCallback(
    async write => {
      try {
        await dispatch(enqueueWrite(write));
        return true;
      } catch (error) {
        showToast({ tone: 'danger', message: getErrorMessage(error) });
        return false;
      }
    },
    [dispatch, getErrorMessage, showToast],
  );
}
