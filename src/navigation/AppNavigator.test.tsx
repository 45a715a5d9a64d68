import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../testing/renderApp';

// The drawer is exposed to screen readers by an animated prop, which Jest does not apply.
const HIDDEN = { includeHiddenElements: true };

async function openDrawer() {
  fireEvent.press(await screen.findByRole('button', { name: 'Open menu' }));
}

test('a link to Admin shows a rep that they have no access', async () => {
  await renderApp({ path: 'admin' });

  expect(await screen.findByText('You do not have access')).toBeOnTheScreen();
});

test('the drawer of a rep has no Admin entry', async () => {
  await renderApp({ path: 'profile' });

  await openDrawer();

  await screen.findByText('Documents', HIDDEN);
  expect(screen.queryByText('Admin', HIDDEN)).toBeNull();
});

test('the drawer of an admin has an Admin entry', async () => {
  await renderApp({ path: 'profile', user: { isAdmin: true } });

  await openDrawer();

  expect(await screen.findByText('Admin', HIDDEN)).toBeOnTheScreen();
});

test('an inside rep has a Calls tab in place of Plan', async () => {
  await renderApp({ path: 'profile', user: { role: 'inside' } });

  expect(await screen.findByRole('tab', { name: 'Calls' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Plan' })).toBeNull();
});

test('a link to an unknown page leads back to Home', async () => {
  await renderApp({ path: 'nowhere' });
  await screen.findByText('Page not found');

  fireEvent.press(screen.getByRole('button', { name: 'Go to Home' }));

  expect(await screen.findByText(/^Good (morning|afternoon|evening)/)).toBeOnTheScreen();
});
