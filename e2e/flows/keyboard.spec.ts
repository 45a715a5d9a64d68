import type { Locator, Page } from '@playwright/test';
import { expect, getButton, signIn, test } from '../support';

const MAX_TAB_COUNT = 30;

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

/** Presses Tab until `target` has the focus. Fails if a hidden element takes it on the way. */
async function tabTo(page: Page, target: Locator) {
  for (let count = 0; count < MAX_TAB_COUNT; count++) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[aria-hidden=true]:focus-within')).toHaveCount(0);
    if (await target.and(page.locator(':focus')).isVisible()) break;
  }
  await expect(target).toBeFocused();
}

test('a rep filters accounts with the keyboard alone', async ({ page, org }) => {
  await org.createAccount();
  await signIn(page, org.users.field, '/profile');
  const { keyboard } = page;

  await test.step('the drawer takes the focus, and Enter follows a link', async () => {
    await tabTo(page, getButton(page, 'Open menu'));
    const ringStyle = "getComputedStyle(document.activeElement, '::after').borderStyle";
    expect(await page.evaluate(ringStyle)).toBe('solid');
    await keyboard.press('Enter');
    await expect(page.getByRole('dialog', { name: 'Menu' })).toBeFocused();
    await tabTo(page, page.getByRole('link', { name: 'Accounts' }));
    await keyboard.press('Enter');
    await expect(page).toHaveURL('/accounts');
  });

  await test.step('Space selects an option, and the focus returns to the sheet below', async () => {
    await tabTo(page, getButton(page, 'Filters'));
    await keyboard.press('Space');
    await tabTo(page, page.getByRole('dialog').getByRole('button', { name: 'Distributor' }));
    await keyboard.press('Enter');
    await tabTo(page, page.getByRole('checkbox', { name: org.distributor.name }));
    await keyboard.press('Space');
    await keyboard.press('Escape');
    await expect(getButton(page, `Distributor, ${org.distributor.name}`)).toBeFocused();
  });

  await test.step('Tab cycles inside the sheet', async () => {
    await tabTo(page, getButton(page, 'Close'));
  });

  await test.step('Escape closes the sheet and returns the focus to its button', async () => {
    await keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(getButton(page, /^Filters/)).toBeFocused();
  });
});

test('the keyboard skips the closed drawer', async ({ page, org }) => {
  await signIn(page, org.users.field, '/profile');
  await page.reload();
  await expect(getButton(page, 'Open menu')).toBeVisible();

  await page.keyboard.press('Tab');

  await expect(getButton(page, 'Open menu')).toBeFocused();
});
