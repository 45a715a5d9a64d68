import { expect, getButton, signIn } from '../support';
import { DEMO_USERS, test } from '../support/screenshots';

test('documents, viewer and presentation', async ({ page, capture }) => {
  await signIn(page, DEMO_USERS.field, '/documents');
  await expect(page.getByRole('img', { name: /is saved for offline use/ })).toHaveCount(3);
  await capture('documents');

  await getButton(page, /^Solano prices and margins/).click();
  await expect(page.getByRole('img', { name: /Highland agave/ })).toBeVisible();
  await capture('document-viewer');
  await getButton(page, 'Back').click();

  await getButton(page, /^Solano trade presentation/).click();
  await getButton(page, 'Next page').click();
  await getButton(page, 'Next page').click();
  await capture('pitchbook');
  await getButton(page, 'Present').click();
  // A window in full screen cannot be resized for the variants.
  await page.evaluate('document.fullscreenElement && document.exitFullscreen()');
  await capture('presentation');
});

test('document upload', async ({ page, capture }) => {
  await signIn(page, DEMO_USERS.emptyOrgAdmin, '/documents');
  await capture('documents-empty');

  await getButton(page, 'Upload a document').click();
  await getButton(page, 'Upload').click();
  await capture('document-form');
});
