import type { Page } from '@playwright/test';
import { expect, getButton, signIn } from '../support';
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
  await getButton(page, 'Clear filters').click();
  await getButton(page, /^Show \d+ accounts/).click();

  await page.getByRole('radio', { name: 'Map' }).click();
  await capture('accounts-map');

  await getButton(page, 'Open menu').click();
  await capture('drawer');
});

test('account detail and forms', async ({ page, capture }) => {
  await signIn(page, DEMO_USERS.field, '/accounts');
  await openAccount(page);
  await capture('account');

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

test('visit', async ({ page, capture }) => {
  await signIn(page, DEMO_USERS.field, '/accounts');
  await openAccount(page);
  await getButton(page, /^(Start|Resume) visit/).click();
  await page
    .getByRole('textbox', { name: 'Note' })
    .fill('Marta will take five cases of the rye if we staff a Saturday tasting.');
  await capture('visit');

  await getButton(page, 'Check out').click();
  await capture('check-out');
  await getButton(page, 'Complete visit').click();
  await expect(page.getByText('Visit completed.')).toBeVisible();
});

test('profile', async ({ page, capture }) => {
  await signIn(page, DEMO_USERS.field, '/profile');
  await capture('profile');
});

test('accounts of a new org', async ({ page, capture }) => {
  await signIn(page, DEMO_USERS.emptyOrgAdmin, '/accounts');
  await capture('accounts-empty');
});
