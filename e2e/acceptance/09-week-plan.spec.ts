import { connectApi, dragFirstRowToEnd, expect, getButton, signIn, test } from '../support';

const TUESDAY = '2030-04-30';

test('the order of three stops and a day note persist after a restart', async ({ page, org }) => {
  const accounts = [];
  for (const name of ['Alpha Wines', 'Bravo Bar', 'Charlie Market']) {
    accounts.push(await org.createAccount({ name }));
  }
  await signIn(page, org.users.field, '/plan?date=2030-04-29');
  const stops = page.getByTestId('plan-stop');
  const expectedOrder = [/Bravo Bar/, /Charlie Market/, /Alpha Wines/];

  await page.getByRole('tab', { name: /Tuesday/ }).click();
  await getButton(page, 'Add accounts').click();
  for (const { name } of accounts) {
    await page.getByRole('checkbox', { name }).click();
  }
  await getButton(page, 'Add 3 accounts').click();

  await dragFirstRowToEnd(page);
  await expect(stops).toHaveText(expectedOrder);

  await page.getByRole('button', { name: 'Add a note for the day' }).click();
  await page.getByRole('textbox', { name: 'Day note' }).fill('Bring rye samples');
  await getButton(page, 'Save note').click();
  await expect(page.getByRole('button', { name: 'Bring rye samples' })).toBeVisible();
  await page.reload();

  await expect(stops).toHaveText(expectedOrder);
  await expect(page.getByRole('button', { name: 'Bring rye samples' })).toBeVisible();
  const api = await connectApi(org.users.field);
  await expect
    .poll(() => api.list(`/planned-visits?startDate=${TUESDAY}&endDate=${TUESDAY}`))
    .toMatchObject([accounts[1], accounts[2], accounts[0]].map(({ id }) => ({ accountId: id })));
});
