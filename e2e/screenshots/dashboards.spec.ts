import { createTestOrg, getButton, signIn } from '../support';
import { createAccountWithSales, getDashboardFrame } from '../support/dashboards';
import { DEMO_USERS, test } from '../support/screenshots';

for (const report of ['overview', 'sales', 'shelf', 'execution', 'team']) {
  test(`${report} report`, async ({ page, capture }) => {
    await signIn(page, DEMO_USERS.executive, `/dashboards?report=${report}`);
    await getDashboardFrame(page).getByRole('table').waitFor();
    await capture(`dashboards-${report}`);
  });
}

test('drill-down and filters', async ({ page, capture }) => {
  await signIn(page, DEMO_USERS.executive, '/dashboards');
  const frame = getDashboardFrame(page);
  await frame.getByRole('rowheader').getByRole('button').first().click();
  await frame.getByRole('heading', { name: 'By distributor' }).waitFor();
  await capture('dashboards-market');

  await frame.getByRole('table').scrollIntoViewIfNeeded();
  await capture('dashboards-breakdown');

  await getButton(page, 'Filters').click();
  await capture('dashboards-filters');

  await getButton(page, 'Done').click();
  await getButton(page, 'Last 12 months').click();
  await page.getByRole('radio', { name: 'Choose dates' }).click();
  await capture('dashboards-dates');
});

test('new org', async ({ page, capture }) => {
  await signIn(page, DEMO_USERS.emptyOrgAdmin, '/dashboards');
  await getDashboardFrame(page).getByRole('heading', { name: 'By market' }).waitFor();
  await capture('dashboards-empty');
});

test('large figures and long names', async ({ page, capture }) => {
  const org = await createTestOrg();
  await org.adminApi.patch('/org', { currency: 'CHF' });
  const name = 'The Grand International Wine, Spirits & Provisions Emporium of West Des Moines';
  await createAccountWithSales(org, { name }, 88_888);
  await signIn(page, org.users.executive, '/dashboards?report=sales&groupBy=account');
  await getDashboardFrame(page).getByRole('table').waitFor();
  await capture('dashboards-large');
});

test('request states', async ({ page, captureRequestStates }) => {
  await signIn(page, DEMO_USERS.executive);
  await captureRequestStates('dashboards', '/dashboards', '**/api/reports/*');
});
