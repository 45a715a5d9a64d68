import { expect, getButton, signIn, test } from '../support';

const NOTE_TEXT = 'Marta will take five cases of the rye.';

test('a note and a visit made offline count as 2 pending and sync on reconnect', async ({
  page,
  context,
  org,
}) => {
  const account = await org.createAccount();
  await signIn(page, org.users.field, `/accounts/${account.id}`);
  await context.setOffline(true);

  await getButton(page, 'Start visit').click();
  await page.getByRole('textbox', { name: 'Note' }).fill(NOTE_TEXT);
  await getButton(page, 'Check out').click();
  await getButton(page, 'Complete visit').click();

  const pendingBar = page.getByTestId('pending-bar').filter({ visible: true });
  await expect(pendingBar).toContainText('Offline — 2 changes pending');
  expect(await org.adminApi.list('/visits')).toEqual([]);

  await context.setOffline(false);

  await expect
    .poll(() => org.adminApi.list('/visits'))
    .toMatchObject([{ accountId: account.id, status: 'completed' }]);
  const [visit] = await org.adminApi.list('/visits');
  expect(await org.adminApi.list('/notes')).toMatchObject([{ visitId: visit.id, text: NOTE_TEXT }]);
  await expect(pendingBar).toHaveCount(0);
});
