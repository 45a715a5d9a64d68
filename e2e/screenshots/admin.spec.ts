import { getButton, signIn } from '../support';
import { DEMO_USERS, test } from '../support/screenshots';

test('admin', async ({ page, capture }) => {
  const openList = (name: string) => getButton(page, new RegExp(`^${name}`)).click();
  await signIn(page, DEMO_USERS.admin, '/admin');
  await capture('admin');

  await openList('Users');
  await capture('admin-users');
  await getButton(page, 'Invite user').click();
  await capture('admin-invitation');

  await page.goto('/admin/markets');
  await getButton(page, 'Add market').click();
  await page.getByRole('textbox', { name: 'Main city' }).fill('Omaha');
  await capture('admin-market-form');

  await page.goto('/admin/products');
  await getButton(page, 'Add product').waitFor();
  await capture('admin-products');
  await getButton(page, 'Edit brands').click();
  await getButton(page, /^Select (?!all)/)
    .first()
    .click();
  await capture('admin-brands');

  await page.goto('/admin/settings');
  await getButton(page, 'Save').waitFor();
  await capture('admin-settings');
});

test('admin of a new org', async ({ page, capture }) => {
  await signIn(page, DEMO_USERS.emptyOrgAdmin, '/admin/markets');
  await getButton(page, 'Add market').waitFor();
  await capture('admin-markets-empty');
});
