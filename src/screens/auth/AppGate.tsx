import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, OverlayProvider } from '../../components';
import { useSessionController, useSessionState } from '../../context/SessionContext';
import { UpdateGate } from '../update/UpdateGate';
import { CenteredPage } from './components/CenteredPage';
import { LaunchScreen } from './components/LaunchScreen';
import { SetPasswordScreen } from './SetPasswordScreen';
import { SignedInApp } from './SignedInApp';
import { SignInScreen, type SignInAccessoryProps } from './SignInScreen';
import { usePasswordLink } from './usePasswordLink';

interface AppGateProps {
  signInAccessory?: ComponentType<SignInAccessoryProps>;
}

function SessionScreen({ signInAccessory }: AppGateProps) {
  const { t } = useTranslation();
  const sessionController = useSessionController();
  const { status, session } = useSessionState();
  const { link, closeLink } = usePasswordLink();

  if (status === 'loading' || link === undefined) {
    return <LaunchScreen />;
  }
  if (status === 'storageError') {
    return (
      <CenteredPage>
        <ErrorState message={t('auth.storageError')} onRetry={() => sessionController.restore()} />
      </CenteredPage>
    );
  }
  if (link) {
    return <SetPasswordScreen link={link} onClose={closeLink} />;
  }
  return session ? (
    <SignedInApp key={session.userId} session={session} />
  ) : (
    <OverlayProvider>
      <SignInScreen accessory={signInAccessory} />
    </OverlayProvider>
  );
}

/** Chooses what fills the window: an update alert, a password link, sign-in or the app. */
export function AppGate(props: AppGateProps) {
  return (
    <UpdateGate>
      <SessionScreen {...props} />
    </UpdateGate>
  );
}
