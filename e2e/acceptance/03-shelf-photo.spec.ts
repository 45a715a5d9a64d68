import { expect, test } from '../support';
import { createSolano, openShelfCamera, pickSample, waitForResult } from '../support/shelf';

test('a shelf photo goes from uploading to analysing to done', async ({ page, org }) => {
  await createSolano(org);
  await openShelfCamera(page, org);
  // Each state lasts until the test releases it: the upload first, then the change feed.
  const upload = createGate();
  const feed = createGate();
  await page.route('**/api/photos', route => upload.opened.then(() => route.continue()));
  await page.route('**/api/sync/changes*', route => feed.opened.then(() => route.continue()));

  await pickSample(page, 'shelf-1');

  await expect(page.getByText('Uploading the photo')).toBeVisible();
  upload.open();
  await expect(page.getByText('Counting facings')).toBeVisible();
  feed.open();
  await waitForResult(page);
  await expect(page.getByTestId('our-share')).toContainText('19%4 of 21 facings');
  await expect(page.getByTestId('brand-Solano')).toContainText('19%');
  await expect(page.getByTestId('brand-Unknown brand')).toContainText('Check');
  await expect(page.getByTestId('facing-boxes').locator('rect')).toHaveCount(21);
});

function createGate() {
  let open = () => {};
  const opened = new Promise<void>(resolve => {
    open = resolve;
  });
  return { opened, open };
}
