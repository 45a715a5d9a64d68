import { addNote, createTestOrg, expect, getButton, signIn, submitSignIn } from '../support';
import { DEMO_USERS, test } from '../support/screenshots';

test('first sync', async ({ page, capture }) => {
  await page.goto('/');
  await page.route('**/api/sync/changes*', async route => {
    const isFirstPage = !new URL(route.request().url()).searchParams.has('cursor');
    const firstPageUrl = `${route.request().url().split('?')[0]}?limit=500`;
    if (isFirstPage) await route.continue({ url: firstPageUrl });
  });
  await submitSignIn(page, DEMO_USERS.field.email, DEMO_USERS.field.password);
  await expect(page.getByText(/of .* records/)).toBeVisible();
  await capture('first-sync');

  await page.route('**/api/sync/changes*', route => route.abort());
  await page.reload();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await capture('first-sync-offline');
});

test('pending changes', async ({ page, capture }) => {
  const org = await createTestOrg();
  await org.createAccount();
  await signIn(page, org.users.field, '/pending-changes');
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await capture('pending-changes-empty');

  await page.goto('/accounts');
  await page.getByTestId('account-row').first().click();
  await page.route('**/api/notes', route =>
    route.fulfill({ status: 404, json: { code: 'not_found', message: 'Account not found' } }),
  );
  await addNote(page, 'Wants the spring price list before Friday.');
  await expect(page.getByText('1 change needs attention').last()).toBeVisible();

  await page.unrouteAll();
  await page.route('**/api/**', route => route.abort());
  await addNote(page, 'New buyer starts next week. Bring samples of the rye.');
  await getButton(page, /^(Start|Resume) visit/).click();
  await expect(getButton(page, 'Check out')).toBeVisible();
  await page.getByTestId('pending-bar').filter({ visible: true }).click();
  await capture('pending-changes');

  await getButton(page, 'Edit').click();
  await capture('pending-changes-edit');

  await page.keyboard.press('Escape');
  await getButton(page, 'Discard').click();
  await capture('pending-changes-discard');
});
