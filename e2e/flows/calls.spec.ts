import { blockDialer, connectApi, expect, getButton, signIn, test } from '../support';

test('three taps from Home log a call, which appears in Activity', async ({ page, org }) => {
  const account = await org.createAccount();
  const contact = { accountId: account.id, name: 'Marta Ortiz', phone: '515 555 0142' };
  await org.adminApi.post('/contacts', contact);
  await blockDialer(page);
  await signIn(page, org.users.inside);

  await getButton(page, 'Call Marta Ortiz').click();
  await page.getByRole('radio', { name: 'Took an order' }).click();
  await getButton(page, 'Save call').click();

  await expect
    .poll(() => org.adminApi.list('/phone-calls'))
    .toMatchObject([{ outcome: 'order_placed' }]);
  await page.goto(`/accounts/${account.id}?tab=activity`);
  await expect(page.getByText('Call · Took an order')).toBeVisible();
});

test("the pane beside today's calls shows the account that was called", async ({ page, org }) => {
  const calledAccount = await org.createAccount({ name: 'Lantern Taproom' });
  const uncalledAccount = await org.createAccount();
  const contact = { accountId: uncalledAccount.id, name: 'Marta Ortiz', phone: '515 555 0142' };
  await org.adminApi.post('/contacts', contact);
  const api = await connectApi(org.users.inside);
  const calledAt = new Date().toISOString();
  await api.post('/phone-calls', { accountId: calledAccount.id, outcome: 'no_answer', calledAt });
  await page.setViewportSize({ width: 1440, height: 900 });
  await signIn(page, org.users.inside, '/calls');

  await getButton(page, /^Called today/).click();

  await expect(page.getByRole('heading', { name: calledAccount.name })).toBeVisible();
});
