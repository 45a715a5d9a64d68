import { execFileSync } from 'node:child_process';
import type { Page } from '@playwright/test';
import { PYTHON } from '../../dev/scripts/stack';
import { expect, getButton, signIn, test, waitForServiceWorker, type TestOrg } from '../support';
import { findChromium } from '../support/chromium';

const CONVERT_SAMPLE_SCRIPT = `
import io, sys
import pillow_heif
from PIL import Image
pillow_heif.register_heif_opener()
image_format, width, height, orientation = sys.argv[1], *map(int, sys.argv[2:])
exif = Image.Exif()
exif[0x0112] = orientation
buffer = io.BytesIO()
image = Image.open("dev/standIns/photos/shelf-1.jpg").resize((width, height))
image.save(buffer, image_format, exif=exif.tobytes())
sys.stdout.buffer.write(buffer.getvalue())
`;

function convertSample(
  format: 'JPEG' | 'HEIF',
  width: number,
  height: number,
  exifOrientation = 1,
) {
  const args = [format, width, height, exifOrientation].map(String);
  return execFileSync(PYTHON, ['-c', CONVERT_SAMPLE_SCRIPT, ...args], { maxBuffer: 2 ** 24 });
}

test.use({
  launchOptions: { executablePath: findChromium(), args: ['--use-fake-device-for-media-stream'] },
});

/** Starts a visit and opens the browser's own camera. Returns a function that lists the photos. */
async function openCamera(page: Page, org: TestOrg) {
  const account = await org.createAccount();
  await page.addInitScript('localStorage.setItem("dev.camera", "device")');
  await signIn(page, org.users.field, `/accounts/${account.id}`);
  await getButton(page, 'Start visit').click();
  await getButton(page, /^Shelf photos/).click();
  return () => org.adminApi.list(`/photos?accountId=${account.id}`);
}

async function chooseFromLibrary(page: Page, name: string, mimeType: string, buffer: Buffer) {
  await expect(page.getByText('Camera access is off')).toBeVisible();
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  await (await chooser).setFiles({ name, mimeType, buffer });
}

test('an offline photo uploads once after a restart', async ({ page, context, org }) => {
  await context.grantPermissions(['camera']);
  const listPhotos = await openCamera(page, org);
  await waitForServiceWorker(page);
  await context.setOffline(true);

  await page.getByRole('dialog').getByRole('button', { name: 'Take photo' }).click();
  await expect(page.getByText('Waiting for a connection')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Waiting for a connection')).toBeVisible();
  await context.setOffline(false);

  await expect.poll(listPhotos).toHaveLength(1);
});

test('a rotated library photo is stored upright and downscaled', async ({ page, context, org }) => {
  await context.grantPermissions([]);
  const listPhotos = await openCamera(page, org);

  await chooseFromLibrary(page, 'shelf.jpg', 'image/jpeg', convertSample('JPEG', 4000, 3000, 6));

  await expect.poll(listPhotos).toMatchObject([{ width: 1920, height: 2560 }]);
});

test('a HEIC photo from the library is analysed', async ({ page, context, org }) => {
  await context.grantPermissions([]);
  const listPhotos = await openCamera(page, org);

  await chooseFromLibrary(page, 'shelf.heic', 'image/heic', convertSample('HEIF', 800, 600));

  await expect.poll(listPhotos, { timeout: 60_000 }).toMatchObject([{ status: 'done' }]);
});
