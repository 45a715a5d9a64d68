import { getButton, signIn } from '../support';
import { getDashboardFrame } from '../support/dashboards';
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

  await getButton(page, 'Filters').click();
  await capture('dashboards-filters');
});

test('new org', async ({ page, capture }) => {
  await signIn(page, DEMO_USERS.emptyOrgAdmin, '/dashboards');
  await getDashboardFrame(page).getByRole('heading', { name: 'By market' }).waitFor();
  await capture('dashboards-empty');
});
