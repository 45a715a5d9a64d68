import { connectApi, expect, getButton, signIn, test, type TestOrg } from '../support';

const MAY_FIRST = '2030-05-01';

async function planAccounts(org: TestOrg, accountFields: object[]) {
  const api = await connectApi(org.users.field);
  for (const fields of accountFields) {
    const account = await org.createAccount(fields);
    await api.post(`/plan/${MAY_FIRST}/stops`, { accountId: account.id });
  }
}

for (const timezoneId of ['Pacific/Pago_Pago', 'Pacific/Kiritimati']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a stop planned for 1 May shows on 1 May', async ({ page, org }) => {
      await planAccounts(org, [{}]);

      await signIn(page, org.users.field, `/plan?date=${MAY_FIRST}`);

      await expect(page.getByRole('tab', { name: 'Wednesday, May 1, 1 stop' })).toBeVisible();
    });
  });
}

test('the shortest route reorders a day offline and can be undone', async ({
  page,
  context,
  org,
}) => {
  await planAccounts(org, [
    { name: 'South', lat: 41.5 },
    { name: 'North', lat: 41.7 },
    { name: 'Middle', lat: 41.6 },
  ]);
  await signIn(page, org.users.field, `/plan?date=${MAY_FIRST}`);
  await context.setOffline(true);
  const stops = page.getByTestId('plan-stop');

  await getButton(page, 'Shortest route').click();
  await expect(page.getByText('The new order saves 6.9 mi in a straight line.')).toBeVisible();
  await expect(stops).toHaveText([/South/, /Middle/, /North/]);

  await getButton(page, 'Undo').click();
  await expect(stops).toHaveText([/South/, /North/, /Middle/]);
});

test('holding a dragged stop at the bottom edge scrolls the day', async ({ page, org }) => {
  await planAccounts(
    org,
    Array.from({ length: 12 }, (_, index) => ({ name: `Stop ${index}` })),
  );
  await signIn(page, org.users.field, `/plan?date=${MAY_FIRST}`);
  const lastStop = page.getByText('Stop 11', { exact: true });
  await expect(lastStop).not.toBeInViewport();

  // A list ignores presses until it has measured its rows, so the whole gesture is retried.
  await expect(async () => {
    await page.mouse.up();
    await page.getByTestId('drag-handle').first().hover();
    await page.mouse.down();
    await page.mouse.move(340, 770, { steps: 20 });
    await expect(lastStop).toBeInViewport({ timeout: 5000 });
  }).toPass();
});
