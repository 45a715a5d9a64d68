import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { expect, getButton, signIn, test } from '../support';
import {
  finishImport,
  OUTLETS_FILE,
  previewImport,
  SALES_FILE,
  uploadImportFile,
  waitForText,
} from '../support/imports';

async function downloadText(page: Page, buttonName: string): Promise<string> {
  const download = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  return readFile(await (await download).path(), 'utf8');
}

test('an account list is imported, and its rejected row is explained', async ({ page, org }) => {
  await signIn(page, org.users.admin, '/admin/imports');

  await uploadImportFile(page, 'accounts', OUTLETS_FILE);
  await previewImport(page, org.markets[0].name);
  await finishImport(page);

  expect(await downloadText(page, 'Download these rows')).toContain(
    '6,Rejected,Trading As is blank.',
  );
  await getButton(page, 'See accounts').click();
  await expect(page.getByTestId('account-row')).toContainText([
    'Anchor Liquor',
    'Café Münster',
    'Depot Kiosk',
  ]);
});

test('a sales file with ambiguous dates is imported and undone', async ({ page, org }) => {
  await signIn(page, org.users.admin, '/admin/imports');

  await uploadImportFile(page, 'sales', SALES_FILE);
  await previewImport(page, org.markets[0].name);
  await getButton(page, /^Day first/).click();
  await finishImport(page);

  await expect(page.getByText('Apr 3, 2026 – Apr 5, 2026')).toBeVisible();
  await expect(page.getByText('$1,300.41')).toBeVisible();

  await getButton(page, 'Undo').click();
  await getButton(page, 'Undo import').click();
  await waitForText(page, 'Import undone');
  expect(await org.adminApi.list('/accounts')).toEqual([]);
});

test('an export holds the accounts that the list shows', async ({ page, org }) => {
  await org.createAccount({ name: '=Anchor Bar' });
  await org.createAccount({ name: 'Beacon Shop' });
  await signIn(page, org.users.field, '/accounts');
  await page.getByPlaceholder(/Search/).fill('anchor');

  await getButton(page, 'Export').click();
  await page.getByRole('radio', { name: /^CSV/ }).click();
  const [, ...lines] = (await downloadText(page, 'Download')).trim().split('\r\n');

  expect(lines).toEqual([expect.stringContaining(",'=Anchor Bar,")]);
});
