import { createTestOrg, expect, getButton } from '../support';
import { test } from '../support/screenshots';
import { openShelfCamera } from '../support/shelf';

test('camera', async ({ page, capture }) => {
  await openShelfCamera(page, await createTestOrg());
  await expect(page.getByRole('dialog').getByRole('button', { name: 'Take photo' })).toBeEnabled();
  await capture('camera');
});

test('camera denied', async ({ page, context, capture }) => {
  await context.grantPermissions([]);
  await page.addInitScript('localStorage.setItem("dev.camera", "device")');
  await openShelfCamera(page, await createTestOrg());
  await capture('camera-denied');
  await getButton(page, 'Close').click();
  await capture('shelf-photos-empty');
});
