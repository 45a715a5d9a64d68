import { StyleSheet, View } from 'react-native';
import { Provider as StoreProvider } from 'react-redux';

import { InertView, joinClasses, OverlayProvider } from '../../components';
import { SessionProvider, useSessionController } from '../../context/SessionContext';
import type { Session } from '../../features/auth/SessionController';
import { useOfflineFiles } from '../../features/downloads/useOfflineFiles';
import { useAppSelector } from '../../hooks';
import { AppNavigator } from '../../navigation/AppNavigator';
import { useAreScreensAvailable } from '../../navigation/screenPreloading';
import { selectHasReplica } from '../../sync';
import { FirstSyncScreen } from '../sync/FirstSyncScreen';
import { LaunchScreen } from './components/LaunchScreen';
import { LockScreen } from './LockScreen';

function Workspace() {
  useOfflineFiles();
  const hasReplica = useAppSelector(selectHasReplica);
  const areScreensAvailable = useAreScreensAvailable();
  if (!hasReplica) return <FirstSyncScreen />;
  return areScreensAvailable ? <AppNavigator /> : <LaunchScreen />;
}

/** The navigator stays mounted below the lock screen, so the current screen survives a lock. */
export function SignedInApp({ session }: { session: Session }) {
  const sessionController = useSessionController();
  const { runtime, isLocked } = session;
  return (
    <StoreProvider store={runtime.store}>
      <SessionProvider value={session}>
        <InertView
          isInert={isLocked}
          className={joinClasses('flex-1', isLocked && 'web:invisible')}
          onTouchStart={() => sessionController.recordActivity()}
        >
          <OverlayProvider isSuspended={isLocked}>
            <Workspace />
          </OverlayProvider>
        </InertView>
        {isLocked && (
          <View style={StyleSheet.absoluteFill}>
            <OverlayProvider>
              <LockScreen />
            </OverlayProvider>
          </View>
        )}
      </SessionProvider>
    </StoreProvider>
  );
}
