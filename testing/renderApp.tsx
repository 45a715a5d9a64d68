import { renderAsync } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { AppProviders } from '../src/context/AppProviders';
import { AppGate } from '../src/screens/auth/AppGate';
import { loadScreensBeforeAll } from './loadScreens';
import { startTestSession, type TestSetup } from './testSession';

interface AppSetup extends TestSetup {
  /** The route to open, such as `accounts/<id>`. Defaults to Home. */
  path?: string;
}

loadScreensBeforeAll();

/** Renders the whole app, with its navigator, for a signed-in user. */
export async function renderApp({ path = '', ...setup }: AppSetup = {}) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`caskline://${path}`);
  const session = await startTestSession(setup);
  await renderAsync(
    <AppProviders platform={session.platform} sessionController={session.controller}>
      <AppGate />
    </AppProviders>,
  );
  return session;
}
