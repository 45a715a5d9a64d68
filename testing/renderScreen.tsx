import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { Provider as StoreProvider } from 'react-redux';

import { OverlayProvider } from '../src/components';
import { AppProviders } from '../src/context/AppProviders';
import { SessionProvider, useSessionState } from '../src/context/SessionContext';
import { startTestSession, type TestSetup } from './testSession';

const Stack = createNativeStackNavigator();

function SignedInProviders({ children }: { children: ReactNode }) {
  const { session } = useSessionState();
  return (
    session && (
      <StoreProvider store={session.runtime.store}>
        <SessionProvider value={session}>
          <OverlayProvider>{children}</OverlayProvider>
        </SessionProvider>
      </StoreProvider>
    )
  );
}

/** Renders one screen or component for a signed-in user. It loads faster than `renderApp`. */
export async function renderScreen(element: ReactElement, setup: TestSetup = {}) {
  const session = await startTestSession(setup);
  await renderAsync(
    <AppProviders platform={session.platform} sessionController={session.controller}>
      <SignedInProviders>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Test">{() => element}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </SignedInProviders>
    </AppProviders>,
  );
  return session;
}
