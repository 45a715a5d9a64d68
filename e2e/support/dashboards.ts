import type { Page } from '@playwright/test';
import { executeSql } from './server';
import type { TestOrg } from './testOrg';

export function getDashboardFrame(page: Page) {
  return page.frameLocator('iframe[title="Report"]');
}

/** Returns the stat card, chart card or table card titled `name`. */
export function getDashboardCard(page: Page, name: string) {
  return getDashboardFrame(page).getByRole('region', { name, exact: true });
}

/** Sells `caseCount` 9 L cases to a new account, a week ago, and returns the account. */
export async function createAccountWithSales(org: TestOrg, fields: object, caseCount: number) {
  const account = await org.createAccount({ distributorIds: [org.distributor.id], ...fields });
  await executeSql(
    `WITH product AS (
       INSERT INTO products (id, org_id, supplier_id, brand, name, category, size_ml, units_per_case)
       VALUES (gen_random_uuid(), $1, $2, 'Solano', 'Solano Blanco', 'spirits', 750, 12)
       RETURNING id
     )
     INSERT INTO depletions
       (org_id, distributor_id, line_key, account_id, product_id, date, units, amount_cents)
     SELECT $1, $3, gen_random_uuid(), $4, id, current_date - 7, $5::int * 12, $5::int * 24000
     FROM product`,
    [org.orgId, org.supplier.id, org.distributor.id, account.id, caseCount],
  );
  return account;
}
