import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { SessionController } from '../features/auth/SessionController';
import { usePreferences } from '../hooks/usePreferences';
import { I18nProvider } from '../i18n';
import { PlatformProvider, type Platform } from '../platform';
import { MotionProvider, ThemeProvider } from '../theme';
import { PreferencesProvider } from './PreferencesContext';
import { SessionControllerProvider } from './SessionContext';

interface AppProvidersProps {
  platform: Platform;
  sessionController: SessionController;
  children: ReactNode;
}

function AppearanceProviders({ children }: { children: ReactNode }) {
  const { language, theme } = usePreferences();
  return (
    <I18nProvider language={language}>
      <ThemeProvider preference={theme}>{children}</ThemeProvider>
    </I18nProvider>
  );
}

/** The contexts that exist whether or not a user is signed in. */
export function AppProviders({ platform, sessionController, children }: AppProvidersProps) {
  return (
    <SafeAreaProvider>
      <PlatformProvider value={platform}>
        <SessionControllerProvider value={sessionController}>
          <MotionProvider>
            <PreferencesProvider>
              <AppearanceProviders>{children}</AppearanceProviders>
            </PreferencesProvider>
          </MotionProvider>
        </SessionControllerProvider>
      </PlatformProvider>
    </SafeAreaProvider>
  );
}
