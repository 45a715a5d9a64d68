import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';

import { useSessionController } from '../context/SessionContext';

const CONTINUOUS_ACTIVITY_INTERVAL_MS = 30_000;

/** Returns a function that restarts the session timeout, for input that the app cannot observe. */
export function useReportActivity(): () => void {
  const sessionController = useSessionController();
  return useCallback(() => sessionController.recordActivity(), [sessionController]);
}

/** Counts time in the foreground as activity while `isActive`, as during a presentation. */
export function useContinuousActivity(isActive: boolean): void {
  const reportActivity = useReportActivity();
  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const timer = setInterval(() => {
      if (AppState.currentState === 'active') {
        reportActivity();
      }
    }, CONTINUOUS_ACTIVITY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive, reportActivity]);
}
