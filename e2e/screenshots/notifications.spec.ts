import { getButton, signIn } from '../support';
import { DEMO_USERS, test } from '../support/screenshots';

test('notifications', async ({ page, capture }) => {
  await signIn(page, DEMO_USERS.field, '/notifications');
  await page.getByTestId('notification').first().waitFor();
  await capture('notifications');
});

test('filters that match no notification', async ({ page, capture }) => {
  await signIn(page, DEMO_USERS.executive, '/notifications');
  await getButton(page, 'Visit').click();
  await getButton(page, 'Unread only').click();
  await getButton(page, 'Clear filters').waitFor();
  await capture('notifications-no-match');
});

test('no notifications', async ({ page, capture }) => {
  await signIn(page, DEMO_USERS.emptyOrgAdmin, '/notifications');
  await capture('notifications-empty');
});
