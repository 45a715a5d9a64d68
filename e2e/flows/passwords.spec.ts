import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { connectApi, expect, getButton, signIn, test, waitForMailLink } from '../support';

const NEW_PASSWORD = 'a brand new passphrase';

async function choosePassword(page: Page, submitLabel: string) {
  await page.getByLabel('New password', { exact: true }).fill(NEW_PASSWORD);
  await getButton(page, submitLabel).click();
}

test('an admin invites a rep, who accepts by e-mail and sees their market', async ({
  page,
  browser,
  org,
}) => {
  const email = `${randomUUID()}@example.com`;
  const account = await org.createAccount();
  await signIn(page, org.users.admin, '/admin/users');
  await getButton(page, 'Invite user').click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Marta Ortiz');
  await page.getByRole('textbox', { name: 'E-mail', exact: true }).fill(email);
  await getButton(page, /^Markets/).click();
  await page.getByRole('checkbox', { name: org.markets[0].name }).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Send invitation').click();

  const repPage = await browser.newPage();
  await repPage.goto(await waitForMailLink(email));
  await choosePassword(repPage, 'Accept invitation');

  await expect(getButton(repPage, /^Notifications/)).toBeVisible();
  expect(repPage.url()).not.toContain('token');
  await repPage.goto('/accounts');
  await expect(repPage.getByText(account.name)).toBeVisible();
  await repPage.close();
});

test('a forgotten password is reset through a single-use link', async ({ page, browser, org }) => {
  const { email } = org.users.field;
  await page.goto('/');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await getButton(page, 'Forgot your password?').click();
  await getButton(page, 'Send link').click();
  const link = await waitForMailLink(email);

  await page.goto(link);
  await choosePassword(page, 'Save password');
  await expect(getButton(page, /^Notifications/)).toBeVisible();

  const otherPage = await browser.newPage();
  await otherPage.goto(link);
  await choosePassword(otherPage, 'Save password');
  await expect(otherPage.getByText('This link has expired or was already used.')).toBeVisible();
  await otherPage.close();
});

test('a user changes their password', async ({ page, org }) => {
  const { email, password } = org.users.field;
  await signIn(page, org.users.field, '/profile/password');

  await page.getByLabel('Current password', { exact: true }).fill(password);
  await choosePassword(page, 'Save password');

  await expect(page.getByText('Password changed')).toBeVisible();
  expect((await connectApi({ email, password: NEW_PASSWORD })).accessToken).toBeTruthy();
});
