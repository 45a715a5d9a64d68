import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useSession } from '../../context/SessionContext';
import { buildPresentationWrite } from '../../features/documents/presentationLogs';
import { useEnqueueWrite } from '../../hooks';
import { usePlatform } from '../../platform';
import type { RecordOf } from '../../sync';

/**
 * Logs the time that the caller is mounted to `visit`. Moving to the background writes a log and
 * stops the clock, because the system may end the process there.
 */
export function usePresentationLog(documentId: string, visit: RecordOf<'visits'> | undefined) {
  const { random } = usePlatform();
  const { isLocked } = useSession();
  const enqueueWrite = useEnqueueWrite();

  const logPeriod = useEffectEvent((startTime: number) => {
    const seconds = Math.round((Date.now() - startTime) / 1000);
    if (visit === undefined || seconds < 1) {
      return;
    }
    const { id: visitId, accountId, userId } = visit;
    const presentedAt = new Date(startTime).toISOString();
    const id = random.createUuid();
    enqueueWrite(
      buildPresentationWrite({ id, documentId, visitId, accountId, userId, seconds, presentedAt }),
    );
  });

  useEffect(() => {
    if (isLocked) {
      return;
    }
    let startTime: number | null = Date.now();
    function stopClock() {
      if (startTime !== null) {
        logPeriod(startTime);
        startTime = null;
      }
    }
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') {
        stopClock();
      } else if (appState === 'active') {
        startTime ??= Date.now();
      }
    });
    return () => {
      subscription.remove();
      stopClock();
    };
  }, [isLocked]);
}
