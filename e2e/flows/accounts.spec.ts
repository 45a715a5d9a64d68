import { expect, getButton, signIn, test } from '../support';

test('a rep creates, edits, archives and restores an account', async ({ page, org }) => {
  await signIn(page, org.users.field, '/accounts');
  const listAccounts = (isArchived = false) =>
    org.adminApi.list(`/accounts?archived=${isArchived}`);

  await getButton(page, 'Add an account').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Café Münster');
  await page.getByRole('textbox', { name: 'Address' }).fill('1220 Walnut St, Des Moines, IA 50309');
  await getButton(page, 'Save account').click();
  await expect
    .poll(() => listAccounts())
    .toMatchObject([{ name: 'Café Münster', tier: 'B', ownerUserId: org.users.field.id }]);

  await getButton(page, 'Edit account').click();
  await page.getByRole('radio', { name: 'Tier A' }).click();
  await getButton(page, 'Save account').click();
  await expect.poll(() => listAccounts()).toMatchObject([{ tier: 'A' }]);

  await getButton(page, 'More actions').click();
  await getButton(page, /^Archive account/).click();
  await expect.poll(() => listAccounts(true)).toHaveLength(1);

  await getButton(page, 'Restore account').click();
  await expect.poll(() => listAccounts()).toHaveLength(1);
});

test('the form rejects a duplicate name and address', async ({ page, org }) => {
  const account = await org.createAccount();
  await signIn(page, org.users.field, '/account-form');
  await page.getByRole('textbox', { name: 'Name' }).fill(account.name.toUpperCase());
  await page.getByRole('textbox', { name: 'Address' }).fill(account.address);

  await getButton(page, 'Save account').click();

  await expect(page.getByRole('alert')).toContainText('already exists');
});

test('leaving an edited form asks first', async ({ page, org }) => {
  await signIn(page, org.users.field, '/account-form');
  await page.getByRole('textbox', { name: 'Name' }).fill('Lantern');

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Lantern');
});

test('an executive finds an account by a contact outside the replica', async ({ page, org }) => {
  const account = await org.createAccount({ marketId: org.markets[1].id, ownerUserId: null });
  await org.adminApi.post('/contacts', { accountId: account.id, name: 'Zoë Lindqvist' });
  await org.createAccount({ name: 'Lantern Taproom' });
  await signIn(page, org.users.executive, '/accounts');

  await page.getByRole('textbox', { name: 'Search accounts' }).fill('zoe lindqvist');

  await expect(page.getByTestId('account-row')).toHaveText([/Riverside Wine/]);
});

test('a saved filter restores its criteria', async ({ page, org }) => {
  await org.createAccount();
  await org.createAccount({ name: 'Lantern Taproom', tier: 'C' });
  await signIn(page, org.users.field, '/accounts');
  await getButton(page, 'Filters').click();
  await getButton(page, 'Tier C').click();
  await getButton(page, 'Show 1 account').click();
  await getButton(page, 'Saved filters').click();
  await page.getByRole('textbox').fill('Small accounts');
  await getButton(page, 'Save').click();
  await getButton(page, 'Remove filter Tier C').click();
  await expect(page.getByText('2 accounts')).toBeVisible();

  await getButton(page, 'Saved filters').click();
  await getButton(page, 'Small accounts').click();

  await expect(page.getByTestId('account-row')).toHaveText([/Lantern Taproom/]);
});

test('swiping a row reveals Archive and does not open the account', async ({ page, org }) => {
  await org.createAccount();
  await signIn(page, org.users.field, '/accounts');
  await page.getByTestId('account-row').hover({ position: { x: 300, y: 40 } });
  await page.mouse.down();
  await page.mouse.move(80, 260, { steps: 20 });
  await page.mouse.up();

  await page.getByText('Archive', { exact: true }).click();

  await expect(page).toHaveURL('/accounts');
  await expect.poll(() => org.adminApi.list('/accounts?archived=true')).toHaveLength(1);
});

test('a search without matches does not ask to choose an account', async ({ page, org }) => {
  await org.createAccount();
  await page.setViewportSize({ width: 1440, height: 900 });
  await signIn(page, org.users.field, '/accounts');
  await expect(page.getByText('Choose an account')).toBeVisible();

  await page.getByLabel('Search accounts').fill('tavern');

  await expect(page.getByText('Choose an account')).toBeHidden();
});
