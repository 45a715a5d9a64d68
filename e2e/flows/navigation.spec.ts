import { expect, getButton, signIn, test } from '../support';

test("the browser's Back retraces screens and sections", async ({ page, org }) => {
  const account = await org.createAccount();
  await signIn(page, org.users.field, '/profile');
  await page.getByRole('tab', { name: 'Accounts' }).click();
  await page.getByTestId('account-row').click();
  await expect(page).toHaveURL(`/accounts/${account.id}`);

  await page.goBack();
  await expect(page.getByRole('textbox', { name: 'Search accounts' })).toBeVisible();
  await page.goBack();

  await expect(page.getByRole('heading', { name: 'Preferences' })).toBeVisible();
});

test('a reload keeps the account and its tab, above the list', async ({ page, org }) => {
  const account = await org.createAccount();
  await signIn(page, org.users.field, `/accounts/${account.id}`);
  await page.getByRole('tab', { name: 'Activity' }).click();
  await expect(page).toHaveURL(/tab=activity/);

  await page.reload();

  await expect(page.getByText('No activity yet')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page).toHaveURL('/accounts');
});

test('the chosen language survives a reload', async ({ page, org }) => {
  await signIn(page, org.users.field, '/profile');
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(page.getByRole('tab', { name: 'Cuentas' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Cuentas' })).toBeVisible();
});

test('typing in the middle of a field in a sheet keeps the caret', async ({ page, org }) => {
  await org.createAccount();
  await signIn(page, org.users.field, '/accounts');
  await getButton(page, 'Filters').click();
  const daysField = page.getByRole('textbox', { name: 'Not visited in (days)' });
  await daysField.fill('5');

  await daysField.press('Home');
  await page.keyboard.type('12');

  await expect(daysField).toHaveValue('125');
});
