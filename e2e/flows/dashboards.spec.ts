import { readFile } from 'node:fs/promises';
import { randomUUID } from 'node:crypto';
import { connectApi, expect, getButton, signIn, test } from '../support';
import { createAccountWithSales, getDashboardCard, getDashboardFrame } from '../support/dashboards';

test('drills down to an account and returns to the same level', async ({ page, org }) => {
  const account = await createAccountWithSales(org, {}, 120);
  await signIn(page, org.users.executive, '/dashboards');
  const frame = getDashboardFrame(page);

  for (const { name } of [org.markets[0], org.distributor, org.users.field, account]) {
    await frame.getByRole('table').getByRole('button', { name }).click();
  }
  await expect(page).toHaveURL(new RegExp(`/accounts/${account.id}`));
  await getButton(page, 'Back').click();

  await expect(frame.getByRole('navigation').getByRole('listitem')).toHaveText([
    'All markets',
    org.markets[0].name,
    org.distributor.name,
    org.users.field.name,
  ]);
});

test('a column header sorts the table', async ({ page, org }) => {
  await createAccountWithSales(org, { name: 'Alder Bar' }, 120);
  await createAccountWithSales(org, { name: 'Birch Store' }, 250);
  await signIn(page, org.users.executive, '/dashboards?groupBy=account');
  const table = getDashboardFrame(page).getByRole('table');
  await expect(table.getByRole('rowheader')).toHaveText(['Birch Store', 'Alder Bar', 'Total']);

  await table.getByRole('button', { name: 'Account', exact: true }).click();

  await expect(table.getByRole('rowheader')).toHaveText(['Alder Bar', 'Birch Store', 'Total']);
});

test('a name that looks like markup stays text', async ({ page, org }) => {
  const name = '<b>Bold</b> & {{sons}}';
  await createAccountWithSales(org, { name }, 120);

  await signIn(page, org.users.executive, '/dashboards?report=sales');

  await expect(getDashboardCard(page, 'Top accounts')).toContainText(name);
});

test('exports the filtered breakdown', async ({ page, org }) => {
  await createAccountWithSales(org, { name: 'Alder Bar', tier: 'A' }, 120);
  await createAccountWithSales(org, { name: 'Birch Store', tier: 'B' }, 250);
  await signIn(page, org.users.executive, '/dashboards?report=sales&groupBy=account&tier=B');

  await getButton(page, 'Export').click();
  await page.getByRole('radio', { name: /CSV/ }).click();
  const download = page.waitForEvent('download');
  await getButton(page, 'Download').click();

  const lines = (await readFile(await (await download).path(), 'utf8')).trim().split('\r\n');
  expect(lines.slice(1).map(line => line.split(',', 2).join())).toEqual([
    'Birch Store,250.0',
    'Total,250.0',
  ]);
});

test('a filter sheet stays open when the device rotates', async ({ page, org }) => {
  await signIn(page, org.users.executive, '/dashboards');
  await getButton(page, 'All markets').click();

  await page.setViewportSize({ width: 1180, height: 820 });

  await expect(page.getByRole('radio', { name: org.markets[0].name })).toBeVisible();
});

test('a visit from the field updates the open report', async ({ page, org }) => {
  const account = await org.createAccount();
  await signIn(page, org.users.executive, '/dashboards?report=team');
  const visits = getDashboardCard(page, 'Visits to plan');
  await expect(visits).toContainText('0 visits');

  const repApi = await connectApi(org.users.field);
  const id = randomUUID();
  const now = new Date().toISOString();
  await repApi.post('/visits', { id, accountId: account.id, checkInAt: now });
  await repApi.patch(`/visits/${id}`, { status: 'completed', checkOutAt: now });

  await expect(visits).toContainText('1 visit');
});

test('a saved filter applies again after a reload', async ({ page, org }) => {
  await createAccountWithSales(org, { name: 'Alder Bar', tier: 'A' }, 120);
  await createAccountWithSales(org, { name: 'Birch Store', tier: 'B' }, 250);
  await signIn(page, org.users.executive, '/dashboards?tier=B');
  await getButton(page, 'Saved filters').click();
  await page.getByRole('textbox', { name: 'Save current filters as' }).fill('Mid tier');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Filter saved')).toBeVisible();
  await page.goto('/dashboards');
  const cases = getDashboardCard(page, 'Cases (9 L)');
  await expect(cases).toContainText('370');

  await getButton(page, 'Saved filters').click();
  await page.getByText('Mid tier').click();

  await expect(cases).toContainText('250');
});

test('the report returns when the connection does', async ({ page, context, org }) => {
  await createAccountWithSales(org, {}, 120);
  await signIn(page, org.users.executive, '/dashboards');
  const cases = getDashboardCard(page, 'Cases (9 L)');
  await expect(cases).toContainText('120');
  await context.setOffline(true);
  await expect(page.getByRole('heading', { name: 'Available when online' })).toBeVisible();

  await context.setOffline(false);

  await expect(cases).toContainText('120');
});

test('an embed URL opens the overview once', async ({ page, org }) => {
  await createAccountWithSales(org, {}, 120);
  const { url } = await org.adminApi.get('/dashboards/embed');
  await page.goto(url);
  await expect(page.getByRole('region', { name: 'Cases (9 L)' })).toContainText('120');

  await page.goto('about:blank');
  await page.goto(url);

  await expect(page.getByText('This link has expired.')).toBeVisible();
});
