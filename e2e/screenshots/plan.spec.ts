import { connectApi, createTestOrg, getButton, signIn } from '../support';
import { DEMO_USERS, test } from '../support/screenshots';

test('week plan', async ({ page, capture }) => {
  await signIn(page, DEMO_USERS.field, '/plan');
  await capture('plan');

  await page.getByTestId('plan-stop').first().getByRole('button').click();
  await capture('plan-stop');

  await getButton(page, /^(Note for this visit|Add a note$)/).click();
  await capture('plan-note');
  await page.keyboard.press('Escape');

  await getButton(page, 'Move to another day').click();
  await capture('plan-move');
});

test('empty week', async ({ page, capture }) => {
  await signIn(page, DEMO_USERS.field, '/plan?date=2040-05-01');
  await capture('plan-empty');

  await getButton(page, 'Add accounts').click();
  await page.getByRole('checkbox').first().click();
  await capture('plan-add');
});

test('copied week with skipped stops', async ({ page, capture }) => {
  const org = await createTestOrg();
  const api = await connectApi(org.users.field);
  const activeAccount = await org.createAccount();
  const closedAccount = await org.createAccount({ name: 'Lantern Taproom' });
  for (const { id } of [activeAccount, closedAccount]) {
    await api.post('/plan/2040-04-24/stops', { accountId: id });
  }
  await api.patch(`/accounts/${closedAccount.id}`, { archived: true });
  await signIn(page, org.users.field, '/plan?date=2040-05-01');

  await getButton(page, 'Copy last week').click();
  await capture('plan-copy');
});
