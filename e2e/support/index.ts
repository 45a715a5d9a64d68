import { test as baseTest, expect, type Page } from '@playwright/test';
import type { Credentials } from './api';
import { submitSignIn, waitForHeader } from './steps';
import { createTestOrg, type TestOrg } from './testOrg';

export { expect };
export * from './api';
export * from './dialer';
export * from './drag';
export * from './server';
export * from './steps';
export * from './testOrg';

export const test = baseTest.extend<{ org: TestOrg }>({
  /** A new org for this test alone. */
  org: async ({}, provide) => provide(await createTestOrg()),
});

/** Opens `path`, signs in through the form and waits for the first sync to end. */
export async function signIn(page: Page, { email, password }: Credentials, path = '/') {
  await page.goto(path);
  await submitSignIn(page, email, password);
  await waitForHeader(page);
}

/** Returns the buttons whose whole accessible name is `name`. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}
