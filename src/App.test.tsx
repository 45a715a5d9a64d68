import { act, renderAsync, screen, userEvent } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { STAND_IN_PASSWORD } from '../dev/standIns/api/AuthStandIn';
import { NETWORK_ERROR } from '../dev/standIns/api/messages';
import { createFakePlatform } from '../testing/fakePlatform';
import { loadScreensBeforeAll } from '../testing/loadScreens';
import { createTestServer, TEST_CONFIG, type TestSetup } from '../testing/testSession';
import { App, type AppProps } from './App';

jest.mock('../global.css', () => ({}));
loadScreensBeforeAll();

async function launchApp(server = createTestServer(), props: Partial<AppProps> = {}) {
  const platform = createFakePlatform();
  await renderAsync(
    <App platform={platform} config={TEST_CONFIG} network={server.api.network} {...props} />,
  );
  return { ...server, platform };
}

async function signIn(email: string, password = STAND_IN_PASSWORD) {
  await userEvent.paste(await screen.findByLabelText('E-mail'), email);
  await userEvent.paste(screen.getByLabelText('Password'), password);
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

async function launchSignedIn(setup?: TestSetup) {
  const app = await launchApp(createTestServer(setup));
  await signIn(app.user.email);
  return app;
}

test('signing in opens the app', async () => {
  await launchSignedIn();

  expect(await screen.findByLabelText('Notifications')).toBeOnTheScreen();
});

test('a wrong password is reported and the e-mail address is kept', async () => {
  const { user } = await launchApp();

  await signIn(user.email, 'wrong');

  expect(await screen.findByText('That e-mail or password is not right.')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(user.email);
});

test('a suspended user is told to contact their admin', async () => {
  const { api, user } = await launchApp();
  api.auth.setSuspended(user.id, true);

  await signIn(user.email);

  expect(await screen.findByText('Account suspended, contact your admin')).toBeOnTheScreen();
});

test('a failed first sync can be retried', async () => {
  const { api, user } = await launchApp();
  api.interceptor = async ({ path }, handle) =>
    path === '/sync/changes' ? NETWORK_ERROR : handle();
  await signIn(user.email);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  api.interceptor = (_request, handle) => handle();
  await userEvent.press(retryButton);

  expect(await screen.findByLabelText('Notifications')).toBeOnTheScreen();
});

test('the lock screen hides the app when the session ends', async () => {
  const { api, user } = await launchSignedIn();
  await screen.findByLabelText('Notifications');

  api.auth.setSuspended(user.id, true);
  await act(async () => api.closeSockets(4401));

  expect(await screen.findByText('Session locked')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Notifications')).toBeNull();
});

test('a blocking update opens the store page of the platform', async () => {
  const server = createTestServer();
  server.api.config.minSupportedVersion = '1.1.0';
  await launchApp(server);

  await userEvent.press(await screen.findByRole('button', { name: 'Update' }));

  expect(Linking.openURL).toHaveBeenCalledWith(`https://${Platform.OS}-store.example.com/caskline`);
});

test("the org's minimum version applies after sign-in", async () => {
  await launchSignedIn({ org: { minSupportedVersion: '1.1.0', latestVersion: '1.1.0' } });

  expect(await screen.findByText('Update required')).toBeOnTheScreen();
});

test('an optional update can be dismissed', async () => {
  await launchSignedIn({ org: { latestVersion: '1.1.0' } });

  await userEvent.press(await screen.findByLabelText('Dismiss update'));

  expect(screen.queryByText('Version 1.1.0 is available')).toBeNull();
});

test('a rendering error is reported and offers a way back', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const renderAccessory = jest.fn<null, []>(() => {
    throw new Error('Rendering failed');
  });
  const { platform } = await launchApp(undefined, { signInAccessory: renderAccessory });
  const restartButton = await screen.findByRole('button', { name: 'Back to the app' });

  renderAccessory.mockReturnValue(null);
  await userEvent.press(restartButton);

  expect(platform.state.recordedErrors).toEqual([new Error('Rendering failed')]);
  expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
  consoleError.mockRestore();
});
