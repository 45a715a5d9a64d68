import { expect, getButton, signIn, test } from '../support';
import {
  createProduct,
  createSolano,
  openShelfCamera,
  pickSample,
  waitForResult,
} from '../support/shelf';

test('a named box and its look-alikes are recognised in the next photo', async ({ page, org }) => {
  await createProduct(org, 'Marlow');
  await openShelfCamera(page, org);
  await pickSample(page, 'shelf-2');
  await waitForResult(page);

  await page.getByTestId('zoom-frame').click({ position: { x: 22, y: 70 } });
  await getButton(page, 'Name').click();
  await getButton(page, /^Marlow 750/).click();
  await getButton(page, 'Name 3 facings').click();
  await getButton(page, 'Save counts').click();
  await expect(page.getByTestId('our-share')).toContainText('5 of 21 facings');
  await getButton(page, 'Take another photo').click();
  await pickSample(page, 'shelf-1');

  await expect(page.getByText('3 of 21 facings')).toBeVisible({ timeout: 45_000 });
});

test('a photo and its correction made offline sync later', async ({ page, context, org }) => {
  await createSolano(org);
  await openShelfCamera(page, org);
  await context.setOffline(true);
  await pickSample(page, 'shelf-1');
  await expect(page.getByText('Waiting for a connection')).toBeVisible();
  await context.setOffline(false);
  await waitForResult(page);

  await context.setOffline(true);
  await getButton(page, 'Decrease Solano facings').click();
  await getButton(page, 'Save counts').click();
  await expect(page.getByTestId('our-share')).toContainText('3 of 20 facings');
  await context.setOffline(false);

  await expect
    .poll(async () => (await org.adminApi.list('/photos'))[0].detections)
    .toContainEqual(expect.objectContaining({ brand: 'Solano', facings: 3 }));
});

test('the result arrives by polling without a WebSocket', async ({ page, org }) => {
  await page.routeWebSocket('**/api/events', socket => socket.close());
  await openShelfCamera(page, org);

  await pickSample(page, 'shelf-1');

  await waitForResult(page);
  await expect(page.getByTestId('our-share')).toContainText('0 of 21 facings');
});

test('an admin adds a pack shot and removes it', async ({ page, org }) => {
  const product = await createProduct(org, 'Blue Heron');
  await signIn(page, org.users.admin, '/admin/products');
  await getButton(page, 'Actions for Blue Heron 750').click();
  await getButton(page, 'Pack shots').click();

  await pickSample(page, 'blue-heron', 'Add pack shot');
  await expect(page.getByRole('img', { name: 'Pack shot' })).toBeVisible();
  await getButton(page, 'Remove picture 1').click();
  await getButton(page, 'Remove').click();

  await expect(page.getByText('No pack shots yet')).toBeVisible();
  expect(await org.adminApi.list(`/product-references?productId=${product.id}`)).toEqual([]);
});

test('a tap on a zoomed and panned photo opens the run under it', async ({ page, org }) => {
  await createSolano(org);
  await openShelfCamera(page, org);
  await pickSample(page, 'shelf-1');
  await waitForResult(page);
  const boxes = page.getByTestId('facing-boxes');
  await getButton(page, 'Zoom in or out').click();
  await expect.poll(async () => (await boxes.boundingBox())?.width).toBeCloseTo(390 * 2.5, 0);

  await page.mouse.move(20, 80);
  await page.mouse.down();
  await page.mouse.move(380, 300, { steps: 12 });
  await page.mouse.up();
  await page.getByTestId('zoom-frame').click({ position: { x: 240, y: 200 } });

  await expect(page.getByRole('heading', { name: 'Solano' })).toBeVisible();
});
