import { expect, signIn, test } from '../support';

test('a reload keeps the user signed in', async ({ page, org }) => {
  await signIn(page, org.users.field);

  await page.reload();

  await expect(page.getByRole('button', { name: /^Notifications/ })).toBeVisible();
});
