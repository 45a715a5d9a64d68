import { blockDialer, expect, getButton, signIn, test } from '../support';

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
