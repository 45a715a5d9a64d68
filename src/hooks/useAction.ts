import { useRef, useState } from 'react';

import { useToast } from '../components';
import { useErrorMessage } from './useErrorMessage';

/** Runs one asynchronous action at a time, ignores presses meanwhile, and toasts a failure. */
export function useAction() {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(action: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action();
    } catch (error) {
      showToast({ tone: 'danger', message: getErrorMessage(error) });
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { runAction, isRunning };
}
