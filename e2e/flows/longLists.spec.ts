import { executeSql, expect, getButton, signIn, test } from '../support';

const ACCOUNT_COUNT = 400;

test.beforeEach(async ({ page, org }) => {
  await executeSql(
    `INSERT INTO accounts (id, org_id, market_id, distributor_ids, supplier_ids, name, address,
                           channel, tier, lat, lng, location_precision, archived)
     SELECT gen_random_uuid(), $1, $2, '{}', '{}', 'Store ' || to_char(n, 'FM000'), n || ' Main St',
            'off_premise', 'B', 41.6, -93.6, 'exact', false
     FROM generate_series(1, $3) AS n`,
    [org.orgId, org.markets[0].id, ACCOUNT_COUNT],
  );
  await signIn(page, org.users.field, '/accounts');
});

test('a list below another screen stays virtualized and keeps its position', async ({ page }) => {
  const rows = page.getByTestId('account-row');
  const targetRow = rows.filter({ hasText: 'Store 020' });
  await rows.first().hover();
  await page.mouse.wheel(0, 1800);
  await targetRow.click();

  await getButton(page, 'Back').click();

  await expect(targetRow).toBeInViewport();
  expect(await rows.count()).toBeLessThan(ACCOUNT_COUNT / 4);
});

test('Tab visits recycled rows in order', async ({ page }) => {
  const rows = page.getByTestId('account-row');
  await rows.first().hover();
  await page.mouse.wheel(0, 1800);
  await rows.filter({ hasText: 'Store 020' }).getByRole('button').first().focus();

  for (let number = 21; number <= 45; number++) {
    await page.keyboard.press('Tab');
    await expect(page.locator(':focus')).toContainText(`Store 0${number}`);
  }
});
