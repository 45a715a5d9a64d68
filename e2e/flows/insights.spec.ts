import { executeSql, expect, getButton, runCaskline, signIn, test, type TestOrg } from '../support';

const REORDER = 'Take a reorder of Solano Reposado 750 mL';

function regenerateInsights(org: TestOrg) {
  return runCaskline('run-nightly-jobs', '--org-id', org.orgId);
}

/** Creates a product that the account ordered, one case at a time, `ages` days ago. */
function addOrders(org: TestOrg, accountId: string, productName: string, ages: number[]) {
  return executeSql(
    `WITH product AS (
       INSERT INTO products (id, org_id, supplier_id, brand, name, category, size_ml, units_per_case)
       VALUES (gen_random_uuid(), $1, $2, 'Solano', $3, 'spirits', 750, 12) RETURNING id
     )
     INSERT INTO depletions
       (org_id, distributor_id, line_key, account_id, product_id, date, units, amount_cents)
     SELECT $1, $4, gen_random_uuid(), $5, product.id, current_date - age, 12, 24000
     FROM product, unnest($6::int[]) AS age`,
    [org.orgId, org.supplier.id, productName, org.distributor.id, accountId, ages],
  );
}

async function createLateAccount(org: TestOrg) {
  const account = await org.createAccount();
  await addOrders(org, account.id, 'Solano Blanco', [2, 9, 16, 23]);
  await addOrders(org, account.id, 'Solano Reposado', [25, 39, 53]);
  return account;
}

test('a new insight appears live and stays away once dismissed', async ({ page, org }) => {
  await createLateAccount(org);
  await signIn(page, org.users.field, '/insights');
  const emptyState = page.getByText('Insights appear after your first visits');
  await expect(emptyState).toBeVisible();

  await regenerateInsights(org);
  await expect(page.getByText(/^They order about every 14 days/)).toBeVisible();
  await getButton(page, `Dismiss: ${REORDER}`).click();
  await expect(emptyState).toBeVisible();
  await regenerateInsights(org);
  await page.reload();

  await expect(emptyState).toBeVisible();
  await getButton(page, 'Dismissed').click();
  await expect(getButton(page, `Reopen: ${REORDER}`)).toBeVisible();
});

test('an insight adds its account to the plan, with the action as the note', async ({
  page,
  org,
}) => {
  await createLateAccount(org);
  await regenerateInsights(org);
  await signIn(page, org.users.field, '/insights');

  await getButton(page, `Add to plan: ${REORDER}`).click();
  await page.getByRole('dialog').getByRole('radio').first().click();
  await expect(page.getByRole('status').filter({ hasText: 'Planned for' })).toBeVisible();
  await page.goto('/plan');

  await expect(page.getByText(REORDER)).toBeVisible();
});

test("an account's sales list the late product", async ({ page, org }) => {
  const account = await createLateAccount(org);
  await signIn(page, org.users.field, `/accounts/${account.id}/sales`);

  await getButton(page, 'Late 1').click();

  await expect(page.getByText('Solano Reposado 750 mL')).toBeVisible();
  await expect(page.getByText('Usually every 14 days')).toBeVisible();
  await expect(page.getByText('Solano Blanco 750 mL')).toBeHidden();
});
