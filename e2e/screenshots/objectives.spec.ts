import { connectApi, expect, getButton, signIn } from '../support';
import { DEMO_USERS, test } from '../support/screenshots';

test('objective list, review and editor', async ({ page, capture }) => {
  await signIn(page, DEMO_USERS.executive, '/objectives');
  await expect(page.getByRole('progressbar')).toHaveCount(3);
  await capture('objectives');

  await getButton(page, /^Build a Solano floor display/).click();
  await page.waitForLoadState('networkidle');
  await capture('objective-review');
  await getButton(page, /Marcus Bell.*accounts/).click();
  await getButton(page, /^Failed/).click();
  await page.waitForLoadState('networkidle');
  await capture('objective-review-failures');

  await getButton(page, 'Back').click();
  await getButton(page, 'New objective').click();
  await page.getByRole('radio', { name: 'Number' }).click();
  await getButton(page, 'Save').click();
  await capture('objective-form');
});

test('objective review without an answer', async ({ page, captureRequestStates }) => {
  const [{ id }] = await (await connectApi(DEMO_USERS.executive)).list('/objectives');
  await signIn(page, DEMO_USERS.executive);
  await captureRequestStates('objective-review', `/objectives/${id}`, '**/api/objectives/**');
});

test('no objectives', async ({ page, capture }) => {
  await signIn(page, DEMO_USERS.emptyOrgAdmin, '/objectives');
  await capture('objectives-empty');
});

test('a rep’s open accounts', async ({ page, capture }) => {
  await signIn(page, DEMO_USERS.field, '/objectives');
  await getButton(page, /^Build a Solano floor display/).click();
  await expect(getButton(page, /^Open \d/)).toBeVisible();
  await capture('objective-review-rep');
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
