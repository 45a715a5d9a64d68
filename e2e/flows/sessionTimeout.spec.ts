import { executeSql, expect, getButton, signIn, test, unlock } from '../support';

test('the app locks after the timeout, and a draft note survives signing in again', async ({
  page,
  org,
}) => {
  await org.adminApi.patch('/org', { sessionTimeoutMin: 5 });
  const account = await org.createAccount();
  await page.clock.install();
  await signIn(page, org.users.field, `/accounts/${account.id}`);
  await getButton(page, 'Note').click();
  const noteField = page.getByRole('textbox', { name: 'Note' });
  await noteField.fill('Half a sentence about');

  await page.clock.fastForward('06:00');

  await expect(page.getByText('Session locked')).toBeVisible();
  await expect(page.getByText(account.name).filter({ visible: true })).toHaveCount(0);
  await unlock(page, org.users.field.password);
  await expect(noteField).toHaveValue('Half a sentence about');
});

test('a session that expired on the server asks for the password and then syncs', async ({
  page,
  org,
}) => {
  const account = await org.createAccount();
  await signIn(page, org.users.field, `/accounts/${account.id}`);
  await executeSql(
    "UPDATE auth_sessions SET last_input_at = now() - interval '2 hours' WHERE user_id = $1",
    [org.users.field.id],
  );

  await getButton(page, 'Note').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Written after the expiry');
  await getButton(page, 'Save note').click();
  await page.getByText('Enter your password to keep syncing').filter({ visible: true }).click();
  await unlock(page, org.users.field.password);

  await expect.poll(() => org.adminApi.list(`/notes?accountId=${account.id}`)).toHaveLength(1);
});
