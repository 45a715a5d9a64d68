import { screen } from '@testing-library/react-native';

import { renderApp } from '../../testing/renderApp';

const HIDDEN = { includeHiddenElements: true };

test('a link to Admin shows a rep that they have no access', async () => {
  await renderApp({ path: 'admin' });

  expect(await screen.findByText('You do not have access')).toBeOnTheScreen();
});

test('the drawer of a rep has no Admin entry', async () => {
  await renderApp({ path: 'profile' });

  await screen.findByText('Documents', HIDDEN);
  expect(screen.queryByText('Admin', HIDDEN)).toBeNull();
});

test('the drawer of an admin has an Admin entry', async () => {
  await renderApp({ path: 'profile', user: { isAdmin: true } });

  expect(await screen.findByText('Admin', HIDDEN)).toBeOnTheScreen();
});

test('an inside rep has a Calls tab in place of Plan', async () => {
  await renderApp({ path: 'profile', user: { role: 'inside' } });

  expect(await screen.findByRole('tab', { name: 'Calls' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Plan' })).toBeNull();
});
