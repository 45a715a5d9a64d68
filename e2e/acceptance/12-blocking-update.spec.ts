import { expect, getButton, test } from '../support';

test('an app below the minimum version shows a blocking alert at launch', async ({ page }) => {
  await page.addInitScript("localStorage.setItem('dev.appVersion', '0.9.0')");

  await page.goto('/');

  await expect(page.getByRole('heading', { name: 'Update required' })).toBeVisible();
  await expect(getButton(page, 'Update')).toBeVisible();
  await expect(getButton(page, 'Sign in')).toBeHidden();
});
