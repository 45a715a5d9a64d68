import { fireEventAsync, screen } from '@testing-library/react-native';

import { createFakePlatform } from '../../../../testing/fakePlatform';
import { pressButton } from '../../../../testing/pressButton';
import { buildAccount, buildMarket, MARKET_ID } from '../../../../testing/records';
import { renderApp } from '../../../../testing/renderApp';
// The screen loads this on demand. Importing it here keeps its compilation out of a test's timeout.
import '../../map/AccountMap';

const market = buildMarket({ id: MARKET_ID });
const downtown = { lat: market.centerLat, lng: market.centerLng };
const cafe = buildAccount({ name: 'Café Münster', tier: 'B', ...downtown });
const distantShop = buildAccount({ name: 'Ames Liquor', lat: 42.03, lng: -93.62 });
const records = { accounts: [cafe, distantShop] };

function createDeniedPlatform() {
  const platform = createFakePlatform();
  platform.state.permissions.location.status = 'denied';
  return platform;
}

test('the search narrows the list', async () => {
  await renderApp({ path: 'accounts', records });

  await fireEventAsync.changeText(await screen.findByLabelText('Search accounts'), 'cafe');

  expect(screen.getByText('Café Münster')).toBeOnTheScreen();
  expect(screen.queryByText('Ames Liquor')).toBeNull();
});

test('a search without matches can be cleared', async () => {
  await renderApp({ path: 'accounts', records });
  await fireEventAsync.changeText(await screen.findByLabelText('Search accounts'), 'tavern');

  await pressButton('Clear search and filters');

  expect(screen.getByText('2 accounts')).toBeOnTheScreen();
});

test('opening the list does not prompt for location', async () => {
  const { platform } = await renderApp({ path: 'accounts', records });

  await screen.findByText('2 accounts');

  expect(platform.state.permissions.location.promptCount).toBe(0);
});

test('the distance sort is disabled when location is denied', async () => {
  await renderApp({ path: 'accounts', records, platform: createDeniedPlatform() });

  await pressButton(/^Sort by/);

  expect(screen.getByRole('radio', { name: /Nearest first/ })).toBeDisabled();
});

test('the map centers on the market when location is denied', async () => {
  await renderApp({ path: 'accounts?view=map', records, platform: createDeniedPlatform() });

  expect(
    await screen.findByRole('button', { name: 'Café Münster, Never visited' }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Ames Liquor/ })).toBeNull();
});

test('the map applies the filters of the list', async () => {
  await renderApp({ path: 'accounts', records });
  await pressButton('Filters');
  await pressButton('Tier A');
  await pressButton('Show 1 account');

  await fireEventAsync.press(screen.getByRole('radio', { name: 'Map' }));

  expect(screen.getByRole('button', { name: 'Ames Liquor, Never visited' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Café Münster/ })).toBeNull();
});

test('a pin opens its account', async () => {
  await renderApp({ path: 'accounts?view=map', records });

  await pressButton('Café Münster, Never visited');

  expect(screen.getByRole('heading', { name: 'Café Münster' })).toBeOnTheScreen();
});

test('a group of accounts at one spot opens as a list', async () => {
  await renderApp({
    path: 'accounts?view=map',
    records: { accounts: [cafe, { ...distantShop, ...downtown }] },
  });

  await pressButton('Group of 2 accounts');

  expect(await screen.findByText('Ames Liquor')).toBeOnTheScreen();
});

test('the list remains when the map fails to load', async () => {
  await renderApp({ path: 'accounts?view=map', records });

  await fireEventAsync(await screen.findByTestId('map'), 'loadError');

  expect(screen.getByText(/The map is not available/)).toBeOnTheScreen();
  expect(screen.getByText('Ames Liquor')).toBeOnTheScreen();
});

test('the list remains in a build without a map', async () => {
  await renderApp({
    path: 'accounts?view=map',
    records,
    platform: { ...createFakePlatform(), MapView: null },
  });

  expect(await screen.findByText('Ames Liquor')).toBeOnTheScreen();
});
