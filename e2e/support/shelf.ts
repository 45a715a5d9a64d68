/** Steps of the shelf photo flows. The sample photos are renders of the fictional brands. */
import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { getButton, signIn, type TestOrg } from '.';
import { stack } from './stack';

const ANALYSIS_TIMEOUT_MS = 45_000;

function getSamplePath(name: string): string {
  return `dev/standIns/photos/${name}.jpg`;
}

export function createProduct(org: TestOrg, brand: string, supplierId = org.supplier.id) {
  const fields = { brand, name: `${brand} 750`, category: 'spirits', sizeMl: 750, supplierId };
  return org.adminApi.post('/products', fields);
}

/** Creates Solano, of which the first sample shelf has 4 facings in 21, with its pack shot. */
export async function createSolano(org: TestOrg) {
  const product = await createProduct(org, 'Solano');
  const body = new FormData();
  body.append('productId', product.id);
  body.append('file', new Blob([await readFile(getSamplePath('solano'))]), 'solano.jpg');
  const headers = { Authorization: `Bearer ${org.adminApi.accessToken}` };
  const response = await fetch(`${stack.apiUrl}/product-references`, {
    method: 'POST',
    headers,
    body,
  });
  expect(response.status).toBe(201);
}

export async function openShelfCamera(page: Page, org: TestOrg) {
  const account = await org.createAccount();
  await signIn(page, org.users.field, `/accounts/${account.id}`);
  await getButton(page, 'Start visit').click();
  await getButton(page, /^Shelf photos/).click();
}

/** Presses the button `name`, which opens the photo library, and picks a sample. */
export async function pickSample(
  page: Page,
  sampleName: string,
  name: string | RegExp = /library/,
) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, name).click();
  await (await chooser).setFiles(getSamplePath(sampleName));
}

export async function waitForResult(page: Page) {
  await expect(getButton(page, 'Add a brand')).toBeVisible({ timeout: ANALYSIS_TIMEOUT_MS });
}
