import { getButton, signIn } from '../support';
import { DEMO_USERS, test } from '../support/screenshots';

test('notifications, and filters that match none', async ({ page, capture }) => {
  await signIn(page, DEMO_USERS.executive, '/notifications');
  await page.getByTestId('notification').first().waitFor();
  await capture('notifications');

  await getButton(page, 'Visit').click();
  await getButton(page, 'Unread only').click();
  await getButton(page, 'Clear filters').waitFor();
  await capture('notifications-no-match');
});

test('no notifications', async ({ page, capture }) => {
  await signIn(page, DEMO_USERS.emptyOrgAdmin, '/notifications');
  await capture('notifications-empty');
});
