import { connectApi, expect, getButton, signIn } from '../support';
import { DEMO_USERS, test } from '../support/screenshots';

test('objective list, review and editor', async ({ page, capture }) => {
  await signIn(page, DEMO_USERS.executive, '/objectives');
  await expect(page.getByRole('progressbar')).toHaveCount(3);
  await capture('objectives');

  await getButton(page, /^Build a Solano floor display/).click();
  await page.waitForLoadState('networkidle');
  await capture('objective-review');

  await getButton(page, 'Back').click();
  await getButton(page, 'New objective').click();
  await page.getByRole('radio', { name: 'Number' }).click();
  await getButton(page, 'Save').click();
  await capture('objective-form');
});

test('an account’s objectives', async ({ page, capture }) => {
  const api = await connectApi(DEMO_USERS.field);
  const [{ accountId }] = await api.list('/objective-executions');
  await signIn(page, DEMO_USERS.field, `/accounts/${accountId}?tab=objectives`);
  await capture('account-objectives');
});

test('team visits', async ({ page, capture }) => {
  await signIn(page, DEMO_USERS.executive, '/team-visits');
  await expect(getButton(page, 'Load more')).toBeVisible();
  await capture('team-visits');
});

test('survey report and builder', async ({ page, capture }) => {
  await signIn(page, DEMO_USERS.admin, '/survey-reports');
  await expect(page.getByText('Median')).toBeVisible();
  await capture('survey-report');

  await page.goto('/admin/surveys');
  await expect(getButton(page, 'New survey')).toBeVisible();
  await capture('surveys');
  await getButton(page, /^Monthly price check/).click();
  await capture('survey-builder');
  await getButton(page, /Where is Solano Blanco/).click();
  await capture('survey-question');
});
