import { createEmptyOrg, expect, getButton, signIn, test } from '../support';

test('the first account of a new org appears in the list and as a map pin', async ({ page }) => {
  const { admin } = await createEmptyOrg();
  await signIn(page, admin, '/accounts');

  await getButton(page, 'Add a market').click();
  await getButton(page, 'Add market').first().click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Des Moines');
  await page.getByRole('textbox', { name: 'Latitude' }).fill('41.5868');
  await page.getByRole('textbox', { name: 'Longitude' }).fill('-93.625');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Market saved')).toBeVisible();

  await page.goto('/admin/distributors');
  await getButton(page, 'Add distributor').first().click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Prairie Beverage');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Distributor saved')).toBeVisible();

  await page.goto('/accounts');
  await getButton(page, 'Add an account').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Riverside Wine & Spirits');
  await page.getByRole('textbox', { name: 'Address' }).fill('410 Locust St, Des Moines, IA 50309');
  await getButton(page, 'Distributors').click();
  await page.getByRole('checkbox', { name: 'Prairie Beverage' }).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Save account').click();
  await expect(page.getByText('Served by Prairie Beverage')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(page.getByTestId('account-row')).toContainText('Riverside Wine & Spirits');
  await page.getByRole('radio', { name: 'Map' }).click();
  await expect(getButton(page, /^Riverside Wine & Spirits, Never visited/)).toBeInViewport();
});
