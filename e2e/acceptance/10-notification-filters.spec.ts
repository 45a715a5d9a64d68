import { executeSql, expect, getButton, signIn, test } from '../support';

const NOTIFICATIONS = [
  { type: 'objective', title: 'Unread objective', read: false },
  { type: 'objective', title: 'Read objective', read: true },
  { type: 'visit', title: 'Unread visit', read: false },
  { type: 'document', title: 'Unread document', read: false },
];

test('filtering to objective and unread lists only unread objective items', async ({
  page,
  org,
}) => {
  for (const { type, title, read } of NOTIFICATIONS) {
    await executeSql(
      `INSERT INTO notifications (id, org_id, user_id, type, title, read, code, params, body)
       VALUES (gen_random_uuid(), $1, $2, $3, $4, $5, 'test', '{}', 'Body')`,
      [org.orgId, org.users.field.id, type, title, read],
    );
  }
  await signIn(page, org.users.field);
  await getButton(page, 'Notifications, 3 unread').click();
  const cards = page.getByTestId('notification').filter({ visible: true });
  await expect(cards).toHaveCount(4);

  await getButton(page, 'Objective 1').click();
  await getButton(page, 'Unread only').click();

  await expect(cards).toHaveText([/Unread objective/]);
});
