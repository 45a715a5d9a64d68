import type { Page } from '@playwright/test';

/** Cancels `tel:` links, for which Chromium opens a dialog that blocks input to the page. */
export async function blockDialer(page: Page) {
  await page.addInitScript(`
    navigation.addEventListener('navigate', event => {
      if (event.destination.url.startsWith('tel:')) event.preventDefault();
    });
  `);
}
