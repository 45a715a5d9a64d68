import { addNote, expect, getButton, signIn, submitSignIn } from '../support';
import { DEMO_USERS, test } from '../support/screenshots';

test('sign-in and first sync', async ({ page, capture }) => {
  await page.goto('/invitation#token=example');
  await expect(getButton(page, 'Accept invitation')).toBeVisible();
  await capture('invitation');

  await page.goto('/');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await capture('sign-in');

  await page.route('**/sync/changes*', route => route.abort());
  await submitSignIn(page, DEMO_USERS.field.email, DEMO_USERS.field.password);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await capture('first-sync-offline');
});

test('update alert', async ({ page, capture }) => {
  await page.addInitScript("localStorage.setItem('dev.appVersion', '0.9.0')");
  await page.goto('/');
  await expect(getButton(page, 'Update')).toBeVisible();
  await capture('update-required');
});

test('notifications and lock', async ({ page, capture }) => {
  await page.clock.install();
  await signIn(page, DEMO_USERS.field, '/notifications');
  await capture('notifications');

  await page.clock.fastForward('08:01:00');
  await expect(getButton(page, 'Unlock')).toBeVisible();
  await capture('lock');
});

test('pending changes', async ({ page, context, capture }) => {
  await signIn(page, DEMO_USERS.field, '/accounts');
  await page.getByTestId('account-row').first().click();
  await page.route('**/api/notes', route =>
    route.fulfill({ status: 404, json: { code: 'not_found', message: 'Account not found' } }),
  );
  await addNote(page, 'Wants the spring price list before Friday.');
  await expect(page.getByText('1 change needs attention').last()).toBeVisible();

  await page.unrouteAll();
  await context.setOffline(true);
  await addNote(page, 'New buyer starts next week. Bring samples of the rye.');
  await getButton(page, /^(Start|Resume) visit/).click();
  await expect(getButton(page, 'Check out')).toBeVisible();
  await page.getByTestId('pending-bar').filter({ visible: true }).click();
  await capture('pending-changes');
});
