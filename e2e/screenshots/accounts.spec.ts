import type { Page } from '@playwright/test';
import { createTestOrg, expect, getButton, signIn } from '../support';
import { findDemoAccountId } from '../support/demoAccounts';
import { DEMO_USERS, test } from '../support/screenshots';

test.use({
  geolocation: { latitude: 41.5868, longitude: -93.625, accuracy: 12 },
  permissions: ['geolocation', 'microphone'],
});

async function openAccount(page: Page) {
  await page.getByRole('textbox', { name: 'Search accounts' }).fill('riverside wine');
  await page.getByTestId('account-row').filter({ hasText: '410 Locust St' }).click();
  await expect(page.getByRole('tab', { name: 'Overview' })).toBeVisible();
}

test('accounts list and map', async ({ page, capture }) => {
  await signIn(page, DEMO_USERS.field, '/accounts');
  await getButton(page, /^Sort by/).click();
  await page.getByRole('radio', { name: 'Nearest first' }).click();
  await capture('accounts');

  await getButton(page, 'Filters').click();
  await getButton(page, 'Overdue').click();
  await capture('account-filters');
  await getButton(page, /^Show \d+ accounts/).click();

  await getButton(page, 'Saved filters').click();
  await capture('accounts-saved-filters');
  await page.keyboard.press('Escape');

  await page.getByRole('textbox', { name: 'Search accounts' }).fill('zzz');
  await capture('accounts-no-matches');
  await getButton(page, 'Clear search and filters').click();

  await page.getByRole('radio', { name: 'Map' }).click();
  await capture('accounts-map');

  await getButton(page, 'Open menu').click();
  await capture('drawer');
});

test('account detail and forms', async ({ page, capture }) => {
  await signIn(page, DEMO_USERS.field, '/accounts');
  await openAccount(page);
  await capture('account');

  await getButton(page, 'More actions').click();
  await capture('account-menu');
  await page.keyboard.press('Escape');

  await getButton(page, 'Add follow-up').click();
  await capture('account-follow-up');
  await getButton(page, 'Save follow-up').click();
  await getButton(page, 'Add follow-up').scrollIntoViewIfNeeded();
  await capture('account-next-steps');

  await getButton(page, 'Note').click();
  await capture('account-note');
  await page.keyboard.press('Escape');

  await getButton(page, 'Add contact').click();
  await getButton(page, 'Save contact').click();
  await capture('contact-form');
  await page.keyboard.press('Escape');

  await page.getByRole('tab', { name: 'Activity' }).click();
  await capture('account-activity');

  await getButton(page, /^Visit · /)
    .first()
    .click();
  await capture('past-visit');
  await getButton(page, 'Back').click();

  await getButton(page, 'Edit account').click();
  await capture('account-form');
});

test('account beside the list', async ({ page, capture }) => {
  await page.setViewportSize({ width: 1440, height: 900 });
  await signIn(page, DEMO_USERS.inside, '/accounts');
  await page.getByTestId('account-row').filter({ hasText: 'Tier A' }).first().click();
  await capture('accounts-split');
});

test('account states', async ({ page, capture, captureRequestStates }) => {
  const accountPath = `/accounts/${await findDemoAccountId('Riverside Wine')}`;
  await signIn(page, DEMO_USERS.field, '/accounts/unknown');
  await capture('account-missing');

  await captureRequestStates('account', accountPath, '**/api/accounts/*/sales');
});

test('long names, location denied and archiving', async ({ page, context, capture }) => {
  const org = await createTestOrg();
  const account = await org.createAccount({
    name: 'The Extraordinarily Long-Named Neighborhood Wine, Spirits & Artisanal Provisions Emporium',
    address:
      '12345 Northwest Martin Luther King Junior Memorial Parkway, West Des Moines, IA 50266',
    lat: null,
    lng: null,
  });
  await org.adminApi.post('/contacts', {
    accountId: account.id,
    name: 'María de los Ángeles Fernández-Villaverde',
    title: 'Senior regional beverage category manager',
    phone: '+1 (515) 555-0142',
    email: 'maria@example.com',
  });
  await context.clearPermissions();
  // Chromium denies every permission that a grant omits.
  await context.grantPermissions([]);
  await signIn(page, org.users.field, '/accounts?view=map');
  await getButton(page, 'Go to my position').click();
  await expect(page.getByText('Your position is not available')).toBeVisible();
  await capture('accounts-map-denied');

  await page.getByRole('radio', { name: 'List' }).click();
  await getButton(page, /^Sort by/).click();
  await capture('accounts-sort-denied');
  await page.keyboard.press('Escape');

  await page.getByTestId('account-row').click();
  await capture('account-long-names');

  await getButton(page, 'More actions').click();
  await getButton(page, /^Archive account/).click();
  await page.getByRole('tab', { name: 'Activity' }).click();
  await capture('account-archived');
});

test('new account with errors', async ({ page, capture }) => {
  await signIn(page, DEMO_USERS.field, '/account-form');
  await page.getByRole('textbox', { name: 'Latitude' }).fill('123');
  await getButton(page, 'Save account').click();
  await capture('account-form-errors');
});

test('profile', async ({ page, capture }) => {
  await signIn(page, DEMO_USERS.field, '/profile');
  await capture('profile');
});

test('accounts of a new org', async ({ page, capture }) => {
  await signIn(page, DEMO_USERS.emptyOrgAdmin, '/accounts');
  await capture('accounts-empty');
});
