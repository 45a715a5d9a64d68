import { expect, getButton, signIn, test } from '../support';

test('suspending a user locks their open app at once', async ({ page, browser, org }) => {
  const repPage = await browser.newPage();
  await signIn(repPage, org.users.field);
  await signIn(page, org.users.admin, '/admin/users');

  await getButton(page, `Actions for ${org.users.field.name}`).click();
  await getButton(page, 'Suspend').click();
  await expect(page.getByText(`Suspend ${org.users.field.name}?`)).toBeVisible();
  await getButton(page, 'Suspend').click();

  await expect(repPage.getByText('Session locked')).toBeVisible();
  await repPage.close();
});

test('choosing a city fills in the time zone and center of a market', async ({ page, org }) => {
  await signIn(page, org.users.admin, '/admin/markets');

  await getButton(page, 'Add market').click();
  await page.getByRole('textbox', { name: 'Main city' }).fill('Denver');
  await getButton(page, /^Denver\s*CO, US/).click();
  await getButton(page, 'Save').click();

  await expect(page.getByText('Market saved')).toBeVisible();
  expect(await org.adminApi.list('/markets')).toContainEqual(
    expect.objectContaining({
      name: 'Denver',
      timeZone: 'America/Denver',
      centerLat: expect.closeTo(39.7, 0),
    }),
  );
});
