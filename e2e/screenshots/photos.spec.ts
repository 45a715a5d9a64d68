import type { Page } from '@playwright/test';
import { expect, getButton, signIn } from '../support';
import { test } from '../support/screenshots';
import { createTestOrg } from '../support/testOrg';

async function openCamera(page: Page) {
  const org = await createTestOrg();
  const account = await org.createAccount();
  await signIn(page, org.users.field, `/accounts/${account.id}`);
  await getButton(page, 'Start visit').click();
  await getButton(page, /^Shelf photos/).click();
}

test('camera', async ({ page, capture }) => {
  await openCamera(page);
  await expect(page.getByRole('dialog').getByRole('button', { name: 'Take photo' })).toBeEnabled();
  await capture('camera');
});

test('camera denied', async ({ page, context, capture }) => {
  await context.grantPermissions([]);
  await page.addInitScript('localStorage.setItem("dev.camera", "device")');
  await openCamera(page);
  await capture('camera-denied');
});
