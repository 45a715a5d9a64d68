import { connectApi, expect, getButton, signIn } from '../support';
import { DEMO_USERS, test } from '../support/screenshots';

async function getLateAccountId(): Promise<string> {
  const api = await connectApi(DEMO_USERS.field);
  const [insight] = await api.list('/insights?code=reorder_late&limit=1');
  return insight.accountId;
}

test('insights', async ({ page, capture }) => {
  await signIn(page, DEMO_USERS.field, '/insights');
  await expect(page.getByTestId('insight-card').first()).toBeVisible();
  await capture('insights');

  await getButton(page, 'Done').click();
  await expect(getButton(page, /^Reopen/).first()).toBeVisible();
  await capture('insights-done');
});

test("a manager's insights and their request states", async ({
  page,
  capture,
  captureRequestStates,
}) => {
  await signIn(page, DEMO_USERS.executive, '/insights');
  await expect(page.getByTestId('insight-card').first()).toBeVisible();
  await capture('insights-manager');
  await captureRequestStates('insights', '/insights', '**/api/insights*');
});

test('no insights', async ({ page, capture }) => {
  await signIn(page, DEMO_USERS.emptyOrgAdmin, '/insights');
  await expect(page.getByText('Insights appear after your first visits')).toBeVisible();
  await capture('insights-empty');
});

test('account sales', async ({ page, capture }) => {
  await signIn(page, DEMO_USERS.field, `/accounts/${await getLateAccountId()}/sales`);
  await expect(page.getByText('Products bought')).toBeVisible();
  await capture('account-sales');

  await page.getByRole('radio', { name: 'Table' }).click();
  await capture('account-sales-table');
});

test("an account's sales overview and insights", async ({ page, capture }) => {
  await signIn(page, DEMO_USERS.field, `/accounts/${await getLateAccountId()}`);
  await expect(getButton(page, 'Sales details')).toBeVisible();
  await capture('account-sales-overview');

  await page.getByRole('tab', { name: 'Insights' }).first().click();
  await expect(page.getByTestId('insight-card').first()).toBeVisible();
  await capture('account-insights');
});

test('talking points of a visit', async ({ page, capture }) => {
  const api = await connectApi(DEMO_USERS.admin);
  const visit = await api.post('/visits', {
    accountId: await getLateAccountId(),
    checkInAt: new Date().toISOString(),
  });
  await signIn(page, DEMO_USERS.admin, `/visits/${visit.id}`);
  await page.getByTestId('insight-row').last().scrollIntoViewIfNeeded();
  await capture('visit-talking-points');

  await page.getByTestId('insight-row').first().click();
  await capture('insight-sheet');
  await api.patch(`/visits/${visit.id}`, { status: 'abandoned' });
});
