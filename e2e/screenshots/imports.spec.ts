import { createTestOrg, getButton, signIn } from '../support';
import {
  chooseImportFile,
  finishImport,
  OUTLETS_FILE,
  previewImport,
  SALES_FILE,
  uploadImportFile,
  waitForText,
} from '../support/imports';
import { DEMO_USERS, test } from '../support/screenshots';

test('importing', async ({ page, capture }) => {
  test.slow();
  const org = await createTestOrg();
  await signIn(page, org.users.admin, '/admin/imports');
  await waitForText(page, 'No imports yet');
  await capture('imports-empty');

  await getButton(page, 'Import a file').click();
  await capture('import-upload');
  await chooseImportFile(page, OUTLETS_FILE);
  await waitForText(page, /^Step 1 of 3/);
  await capture('import-columns');
  await getButton(page, 'Next').click();
  await getButton(page, /^Class E/).scrollIntoViewIfNeeded();
  await capture('import-values');
  await getButton(page, 'Back to Columns').click();
  await previewImport(page, org.markets[0].name);
  await capture('import-preview');
  await finishImport(page);
  await getButton(page, 'Back').click();

  await uploadImportFile(page, 'sales', SALES_FILE);
  await previewImport(page, org.markets[0].name);
  await capture('import-question');
  await getButton(page, /^Day first/).click();
  await finishImport(page);
  await capture('import-result');
  await getButton(page, 'Undo').click();
  await getButton(page, 'Undo import').click();
  await waitForText(page, 'Import undone');
  await capture('import-undone');
  await getButton(page, 'Done').click();

  await getButton(page, /^Import products/).click();
  await chooseImportFile(page, { name: 'catalog.csv', content: 'Item Code,Name\n' });
  await waitForText(page, 'This file cannot be read');
  await capture('import-unreadable');
  await getButton(page, 'Back').click();
  await capture('imports');
});

test('request states of the import history', async ({ page, captureRequestStates }) => {
  await signIn(page, DEMO_USERS.admin);
  await captureRequestStates('imports', '/admin/imports', '**/api/imports*');
});

test('export sheet', async ({ page, capture }) => {
  await signIn(page, DEMO_USERS.field, '/accounts');
  await getButton(page, 'Export').click();
  await page.getByRole('radio', { name: 'Sales' }).click();
  await capture('export');
});
