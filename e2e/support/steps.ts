/** Steps that several flows share. */
import { expect, type Page } from '@playwright/test';

/** Writes a note on the account whose detail screen is open. */
export async function addNote(page: Page, text: string) {
  await page.getByRole('button', { name: 'Note', exact: true }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill(text);
  await page.getByRole('button', { name: 'Save note' }).click();
  await expect(page.getByRole('textbox', { name: 'Note' })).toBeHidden();
}

export async function submitSignIn(page: Page, email: string, password: string) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

export async function unlock(page: Page, password: string) {
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Unlock' }).click();
  await expect(page.getByText('Session locked')).toBeHidden();
}

/** Waits until the service worker has cached the client. It exists only in a built client. */
export async function waitForServiceWorker(page: Page) {
  await page.waitForFunction('navigator.serviceWorker.controller !== null');
}

/** Waits until a screen of the signed-in app shows its header. */
export async function waitForHeader(page: Page) {
  const headerButton = page.getByRole('button', { name: /^(Notifications|Back$)/ }).first();
  await expect(headerButton).toBeVisible({ timeout: 45_000 });
  // The title is empty until the screen's code has loaded.
  await expect(page.getByRole('heading').first()).not.toBeEmpty({ timeout: 45_000 });
}
