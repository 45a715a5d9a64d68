import { createLinking } from './linking';

const linking = createLinking({
  Home: { path: '', section: 'Home' },
  Accounts: { path: 'accounts', section: 'Accounts' },
  AccountDetail: { path: 'accounts/:accountId', section: 'Accounts' },
  NotFound: { path: '*', section: 'Home' },
});

function buildState(tab: object & { name: string }) {
  return { routes: [{ name: 'Tabs', state: { routes: [tab] } }] };
}

test('a URL opens its route above the root of its section', () => {
  const routes = [
    { name: 'Accounts' },
    { name: 'AccountDetail', params: { accountId: '7', tab: 'activity' } },
  ];
  const tab = { name: 'AccountsTab', state: { index: 1, routes } };

  expect(linking.getStateFromPath('/accounts/7?tab=activity')).toMatchObject(buildState(tab));
});

test('a route has the same URL in the stack of another section', () => {
  const routes = [{ name: 'Home' }, { name: 'AccountDetail', params: { accountId: '7' } }];
  const tab = { name: 'HomeTab', state: { index: 1, routes } };

  expect(linking.getPathFromState(buildState(tab))).toBe('/accounts/7');
});

test('a tab without a mounted stack has the URL of its root', () => {
  expect(linking.getPathFromState(buildState({ name: 'AccountsTab' }))).toBe('/accounts');
});

test('an unknown URL opens the wildcard route above Home', () => {
  const tab = { name: 'HomeTab', state: { routes: [{ name: 'Home' }, { name: 'NotFound' }] } };

  expect(linking.getStateFromPath('/nowhere/at/all')).toMatchObject(buildState(tab));
});

test('the wildcard route keeps the unknown URL', () => {
  const state = linking.getStateFromPath('/nowhere/at/all') ?? { routes: [] };

  expect(linking.getPathFromState(state)).toBe('/nowhere/at/all');
});

test('the navigator ignores an invitation link', () => {
  expect(linking.filter('caskline://invitation#token=abc')).toBe(false);
});
