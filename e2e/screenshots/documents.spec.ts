import { connectApi, createTestOrg, expect, getButton, signIn } from '../support';
import { DEMO_USERS, test } from '../support/screenshots';
import { pickSample } from '../support/shelf';

const LONG_TITLE =
  'Recommended winter shelf layout for off-premise accounts with more than twelve feet of spirits';

test('documents, viewer and presentation', async ({ page, capture }) => {
  await signIn(page, DEMO_USERS.field, '/documents');
  await expect(page.getByRole('img', { name: /is saved for offline use/ })).toHaveCount(3);
  await capture('documents');
  await page.getByRole('textbox').fill('Rum');
  await capture('documents-no-match');
  await getButton(page, 'Clear filters').click();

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
  await expect(page.getByRole('dialog').getByRole('img', { name: /The range/ })).toBeVisible();
  await capture('presentation');
});

test('a document that is not on the device', async ({ page, captureRequestStates }) => {
  const [{ id }] = await (await connectApi(DEMO_USERS.executive)).list('/documents');
  await signIn(page, DEMO_USERS.executive);
  await captureRequestStates('document', `/documents/${id}`, '**/api/documents/*/file');
});

test('an image document', async ({ page, capture }) => {
  await signIn(page, (await createTestOrg()).users.admin, '/documents');
  await getButton(page, 'Upload a document').click();
  await pickSample(page, 'shelf-2', /^Choose a file/);
  await page.getByRole('textbox', { name: 'Title' }).fill(LONG_TITLE);
  await getButton(page, 'Upload').click();
  await getButton(page, /^Recommended winter/).click();
  await expect(page.getByRole('img', { name: LONG_TITLE, exact: true })).toBeVisible();
  await capture('document-image');
});

test('document upload', async ({ page, capture }) => {
  await signIn(page, DEMO_USERS.emptyOrgAdmin, '/documents');
  await capture('documents-empty');

  await getButton(page, 'Upload a document').click();
  await getButton(page, 'Upload').click();
  await capture('document-form');
});
