import { executeSql, expect, runCaskline, submitSignIn, test } from '../support';

test('the nightly job suspends an inactive user, who then cannot sign in', async ({
  page,
  org,
}) => {
  const { id, email, password } = org.users.field;
  await org.adminApi.patch('/org', { suspendAfterDays: 1 });
  await executeSql("UPDATE users SET last_active_at = now() - interval '2 days' WHERE id = $1", [
    id,
  ]);

  await runCaskline('run-nightly-jobs', '--org-id', org.orgId);

  expect(await org.adminApi.list('/users')).toContainEqual(
    expect.objectContaining({ id, status: 'suspended' }),
  );
  await page.goto('/');
  await submitSignIn(page, email, password);
  await expect(page.getByText('Account suspended, contact your admin')).toBeVisible();
});
