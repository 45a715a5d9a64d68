import { expect, getButton, signIn, submitSignIn } from '../support';
import { DEMO_USERS, test } from '../support/screenshots';

test('sign-in', async ({ page, capture }) => {
  await page.goto('/');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await capture('sign-in');

  await page.route('**/auth/login', route =>
    route.fulfill({ status: 403, json: { code: 'suspended', message: 'Suspended' } }),
  );
  await submitSignIn(page, DEMO_USERS.field.email, DEMO_USERS.field.password);
  await expect(page.getByText('Account suspended')).toBeVisible();
  await capture('sign-in-suspended');

  await getButton(page, 'Forgot your password?').click();
  await capture('forgot-password');
});

test('invitation and reset links', async ({ page, capture }) => {
  await page.goto('/invitation#token=example');
  await getButton(page, 'Accept invitation').click();
  await capture('invitation');

  await page.goto('/reset-password#token=example');
  await page.getByLabel('New password', { exact: true }).fill('a new long password');
  await getButton(page, 'Save password').click();
  await expect(page.getByText('This link has expired')).toBeVisible();
  await capture('reset-expired');
});

test('update alert', async ({ page, capture }) => {
  await page.addInitScript("localStorage.setItem('dev.appVersion', '0.9.0')");
  await page.goto('/');
  await expect(getButton(page, 'Update')).toBeVisible();
  await capture('update-required');
});

test('update banner, password change and lock', async ({ page, capture }) => {
  await page.clock.install();
  await page.route('**/api/config', async route => {
    const config = await (await route.fetch()).json();
    await route.fulfill({ json: { ...config, latestVersion: '9.1.0' } });
  });
  await signIn(page, DEMO_USERS.field, '/profile/password');
  await expect(page.getByLabel('Current password')).toBeVisible();
  await capture('change-password');

  await page.clock.fastForward('08:01:00');
  await expect(getButton(page, 'Unlock')).toBeVisible();
  await capture('lock');
});

test('drawer and unavailable pages', async ({ page, capture }) => {
  await signIn(page, DEMO_USERS.field, '/admin/users');
  await capture('access-denied');

  await page.goto('/no-such-page');
  await expect(page.getByText('Page not found')).toBeVisible();
  await capture('not-found');

  await getButton(page, 'Go to Home').click();
  await getButton(page, 'Open menu').click();
  await capture('drawer');
});
