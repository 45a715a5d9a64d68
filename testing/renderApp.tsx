import { renderAsync } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { AppProviders } from '../src/context/AppProviders';
import { SCREENS } from '../src/navigation/screenComponents';
import { AppGate } from '../src/screens/auth/AppGate';
import { startTestSession, type TestSetup } from './testSession';

interface AppSetup extends TestSetup {
  /** The route to open, such as `accounts/<id>`. Defaults to Home. */
  path?: string;
}

/** With an empty cache, loading the screens includes transforming them. */
const PRELOAD_TIMEOUT_MS = 120_000;

beforeAll(
  () => Promise.all(SCREENS.map(({ component }) => component.preload?.())),
  PRELOAD_TIMEOUT_MS,
);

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
