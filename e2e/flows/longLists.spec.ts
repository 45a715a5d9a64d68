import { executeSql, expect, getButton, signIn, test } from '../support';

const ACCOUNT_COUNT = 400;

test('a list below another screen stays virtualized and keeps its position', async ({
  page,
  org,
}) => {
  await executeSql(
    `INSERT INTO accounts (id, org_id, market_id, distributor_ids, supplier_ids, name, address,
                           channel, tier, lat, lng, location_precision, archived)
     SELECT gen_random_uuid(), $1, $2, '{}', '{}', 'Store ' || to_char(n, 'FM000'), n || ' Main St',
            'off_premise', 'B', 41.6, -93.6, 'exact', false
     FROM generate_series(1, $3) AS n`,
    [org.orgId, org.markets[0].id, ACCOUNT_COUNT],
  );
  await signIn(page, org.users.field, '/accounts');
  const rows = page.getByTestId('account-row');
  const targetRow = rows.filter({ hasText: 'Store 020' });
  await rows.first().hover();
  await page.mouse.wheel(0, 1800);
  await targetRow.click();

  await getButton(page, 'Back').click();

  await expect(targetRow).toBeInViewport();
  expect(await rows.count()).toBeLessThan(ACCOUNT_COUNT / 4);
});
