import type { Page } from '@playwright/test';

import { createTestOrg, getButton, signIn } from '../support';
import { DEMO_USERS, test } from '../support/screenshots';

async function openList(page: Page, name: string, addLabel: string) {
  await page.goto(`/admin/${name}`);
  await getButton(page, addLabel).waitFor();
}

test('admin and settings', async ({ page, capture }) => {
  await signIn(page, DEMO_USERS.admin, '/admin');
  await capture('admin');

  await getButton(page, /^Settings/).click();
  await page.getByRole('textbox', { name: 'Session timeout (minutes)' }).fill('2');
  await getButton(page, 'Save').click();
  await capture('admin-settings');
});

test('users', async ({ page, capture }) => {
  await signIn(page, DEMO_USERS.admin, '/admin/users');
  await capture('admin-users');

  await getButton(page, 'Invite user').click();
  await getButton(page, 'Send invitation').click();
  await capture('admin-invitation');
});

test('markets', async ({ page, capture }) => {
  const org = await createTestOrg();
  const [market] = org.markets;
  const name = 'Greater Minneapolis–Saint Paul and Western Wisconsin';
  await org.adminApi.patch(`/markets/${market.id}`, { name });
  await org.createAccount({ ownerUserId: null });
  await signIn(page, org.users.admin, '/admin/markets');
  await capture('admin-markets');

  await getButton(page, `Actions for ${name}`).click();
  await getButton(page, /^Assign accounts/).click();
  await capture('admin-assignment');

  await getButton(page, 'Close').click();
  await getButton(page, 'Add market').click();
  await page.getByRole('textbox', { name: 'Main city' }).fill('Omaha');
  await capture('admin-market-form');
});

test('catalog', async ({ page, capture }) => {
  await signIn(page, DEMO_USERS.admin, '/admin/products');
  await capture('admin-products');

  await getButton(page, 'Add product').click();
  await capture('admin-product-form');

  await getButton(page, 'Close').click();
  await getButton(page, 'Edit brands').click();
  await getButton(page, /^Select (?!all)/)
    .first()
    .click();
  await capture('admin-brands');

  await openList(page, 'suppliers', 'Add supplier');
  await capture('admin-suppliers');

  await openList(page, 'distributors', 'Add distributor');
  await page.context().setOffline(true);
  await capture('admin-distributors-offline');
});

test('admin of a new org', async ({ page, capture }) => {
  await signIn(page, DEMO_USERS.emptyOrgAdmin, '/admin/products');
  await capture('admin-products-empty');
});
