import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { buildObjective } from '../../../testing/execution';
import { pressAndroidBack, testOnAndroid } from '../../../testing/pressAndroidBack';
import { pressButton } from '../../../testing/pressButton';
import { buildAccount, MARKET_ID } from '../../../testing/records';
import { renderApp } from '../../../testing/renderApp';
import type { TestSession, TestSetup } from '../../../testing/testSession';
import type { HostState, PageMessage } from '../../features/dashboards/messages';
import { REFRESH_DELAY_MS } from '../../features/dashboards/useDataVersion';
import { realtimeEventReceived } from '../../sync';

function renderDashboards(setup: TestSetup = {}, query = '') {
  let codeCount = 0;
  const issueEmbed = () => ({ body: { path: `/dashboards/page/#code=${++codeCount}` } });
  return renderApp({
    path: `dashboards${query}`,
    handlers: { 'GET /dashboards/embed': issueEmbed },
    ...setup,
  });
}

async function sendFromPage(message: PageMessage) {
  fireEvent(await screen.findByTestId('web-view'), 'message', JSON.stringify(message));
}

function getHostState({ platform }: TestSession): HostState {
  return JSON.parse(platform.state.webViewMessages.slice(-1)[0]);
}

test('loads the embed path from the API that the app uses', async () => {
  await renderDashboards();

  expect(await screen.findByTestId('web-view')).toHaveTextContent(
    'https://api.example.com/dashboards/page/#code=1',
  );
});

test('sends the view in the URL to the page once it is ready', async () => {
  const session = await renderDashboards({}, '?report=sales&tier=A');

  await sendFromPage({ type: 'ready' });

  expect(getHostState(session).view).toEqual({ report: 'sales', tier: 'A' });
});

test("sends the device's font scale to the page", async () => {
  const session = await renderDashboards();

  await sendFromPage({ type: 'ready' });

  expect(getHostState(session).fontScale).toBe(Dimensions.get('window').fontScale);
});

test('a drill-down in the page becomes the view', async () => {
  const session = await renderDashboards();
  await sendFromPage({ type: 'ready' });

  await sendFromPage({ type: 'changeView', view: { marketId: MARKET_ID } });

  expect(getHostState(session).view).toEqual({ marketId: MARKET_ID });
});

test('Back in the header goes up one drill-down level', async () => {
  const session = await renderDashboards({}, `?marketId=${MARKET_ID}&distributorId=none`);
  await sendFromPage({ type: 'ready' });

  await pressButton('Back');

  expect(getHostState(session).view).toEqual({ marketId: MARKET_ID });
});

testOnAndroid("Android's back action goes up one drill-down level", async () => {
  const session = await renderDashboards({}, `?marketId=${MARKET_ID}&distributorId=none`);
  await sendFromPage({ type: 'ready' });

  await pressAndroidBack();

  expect(getHostState(session).view).toEqual({ marketId: MARKET_ID });
});

test('removing a filter chip keeps the other filters', async () => {
  const session = await renderDashboards({}, '?tier=A&channel=on_premise');
  await sendFromPage({ type: 'ready' });

  await userEvent.press(screen.getByRole('button', { name: 'Remove filter Tier A' }));

  expect(getHostState(session).view).toEqual({ channel: 'on_premise' });
});

test('allows rotation only until another screen opens', async () => {
  const account = buildAccount();
  const { platform } = await renderDashboards({ records: { accounts: [account] } });
  await sendFromPage({ type: 'ready' });
  expect(platform.state.orientationMode).toBe('unlocked');

  await sendFromPage({ type: 'openAccount', accountId: account.id });

  await waitFor(() => expect(platform.state.orientationMode).toBe('default'));
});

test('an objective in the page opens its screen', async () => {
  const objective = buildObjective();
  await renderDashboards({ records: { objectives: [objective] } });

  await sendFromPage({ type: 'openObjective', objectiveId: objective.id });

  expect(await screen.findByText(objective.title)).toBeOnTheScreen();
});

test('a burst of server events refreshes the page once', async () => {
  const session = await renderDashboards();
  await sendFromPage({ type: 'ready' });
  const { dataVersion } = getHostState(session);
  jest.useFakeTimers();

  for (let count = 0; count < 3; count++) {
    await act(async () => session.store.dispatch(realtimeEventReceived({ type: 'data.changed' })));
  }
  await act(() => jest.advanceTimersByTimeAsync(2 * REFRESH_DELAY_MS));
  jest.useRealTimers();

  expect(getHostState(session).dataVersion).toBe(dataVersion + 1);
});

test('a page whose token expired loads again with a new code', async () => {
  await renderDashboards();
  await sendFromPage({ type: 'ready' });

  await sendFromPage({ type: 'expired' });

  expect(await screen.findByText(/#code=2$/)).toBeOnTheScreen();
});

test('a page that refuses its first code shows an error with a retry', async () => {
  await renderDashboards();

  await sendFromPage({ type: 'expired' });
  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText(/#code=2$/)).toBeOnTheScreen();
});

test('offline replaces the page with "Available when online"', async () => {
  const session = await renderDashboards();
  await sendFromPage({ type: 'ready' });

  await act(async () => session.setOnline(false));

  expect(await screen.findByText('Available when online')).toBeOnTheScreen();
  expect(screen.queryByTestId('web-view')).toBeNull();
});
