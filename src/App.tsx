import '../global.css';

import { useEffect, useState, type ComponentType } from 'react';

import { AppProviders } from './context/AppProviders';
import { SessionController } from './features/auth/SessionController';
import { useScreenPreloading } from './navigation/screenPreloading';
import type { AppConfig, Platform } from './platform';
import { AppGate } from './screens/auth/AppGate';
import { ErrorBoundary } from './screens/auth/ErrorBoundary';
import type { SignInAccessoryProps } from './screens/auth/SignInScreen';
import { createHttpClient, defaultNetwork, type Network } from './services/network';

export type { SignInAccessoryProps };

export interface AppProps {
  platform: Platform;
  config: AppConfig;
  network?: Network;
  /** Rendered below the sign-in form. */
  signInAccessory?: ComponentType<SignInAccessoryProps>;
}

function ScreenPreloader() {
  useScreenPreloading();
  return null;
}

export function App({ platform, config, network = defaultNetwork, signInAccessory }: AppProps) {
  const [sessionController] = useState(() => {
    const { apiUrl } = config;
    const http = createHttpClient(apiUrl, network);
    return new SessionController({ platform, apiUrl, network, http });
  });
  useEffect(() => sessionController.start(), [sessionController]);

  return (
    <AppProviders platform={platform} sessionController={sessionController}>
      <ScreenPreloader />
      <ErrorBoundary crashReporter={platform.crashReporter}>
        <AppGate signInAccessory={signInAccessory} />
      </ErrorBoundary>
    </AppProviders>
  );
}
