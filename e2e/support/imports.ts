import { expect, type Page } from '@playwright/test';
import { getButton } from '.';

const WORKER_TIMEOUT_MS = 60_000;

/** A path, or a name with the file's text. */
export type ImportFile = string | { name: string; content: string };

export const OUTLETS_FILE = {
  name: 'outlets.csv',
  content: [
    'Outlet list;;;;;;;;',
    '',
    'Store No;Trading As;Address;City;State;Licence Type;Buyer;Phone;Opened',
    '017;Café Münster;210 Main St;Ames;IA;Restaurant;Ana Ruiz;515 555 0101;2019',
    '018;Anchor Liquor;44 Story St;Boone;IA;Package store;Bo Lind;ask at 5;2021',
    '019;NULL;9 Mill Rd;Nevada;IA;Restaurant;;;2020',
    '020;Depot Kiosk;1 Depot Sq;Ames;IA;Class E;Cy Park;515 555 0103;2024',
  ].join('\r\n'),
};

/** Its dates are ambiguous. Read day first, they are 3 and 5 April. */
export const SALES_FILE = {
  name: 'prairie-april.csv',
  content: [
    'Invoice Date,Cust No,Customer Name,SKU,Description,Supplier,Size,Bottles,Net Amount',
    '03/04/2026,17,Café Münster,400,Old Anvil Rye,Anvil Co,750ML,12,"$1,240.50"',
    '05/04/2026,17,Café Münster,400,Old Anvil Rye,Anvil Co,750ML,-2,($40.08)',
    '05/04/2026,18,Anchor Liquor,500,Heron Gin,Heron Co,1.75L,6,$99.99',
    'Total,,,,,,,16,"$1,300.41"',
  ].join('\n'),
};

export async function waitForText(page: Page, text: string | RegExp) {
  await expect(page.getByText(text).first()).toBeVisible({ timeout: WORKER_TIMEOUT_MS });
}

/** Chooses `file` in the open upload sheet. */
export async function chooseImportFile(page: Page, file: ImportFile) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, /^Choose (a|another) file$/).click();
  await (
    await chooser
  ).setFiles(
    typeof file === 'string'
      ? file
      : { name: file.name, mimeType: 'text/csv', buffer: Buffer.from(file.content) },
  );
}

/** Goes from the list of imports to the columns step. */
export async function uploadImportFile(page: Page, kind: string, file: ImportFile) {
  await getButton(page, new RegExp(`^Import ${kind}`)).click();
  await chooseImportFile(page, file);
  await waitForText(page, /^Step 1 of 3/);
}

/** Goes from the columns step to the preview, or to its question. */
export async function previewImport(page: Page, marketName?: string) {
  await getButton(page, 'Next').click();
  if (marketName) {
    await getButton(page, /^Market/).click();
    await page.getByRole('radio', { name: marketName }).click();
  }
  await getButton(page, 'Preview').click();
  await waitForText(page, /^(Rows ready|How should we read.*)$/);
}

/** Goes from the preview to the result. */
export async function finishImport(page: Page) {
  await getButton(page, /^Import [\d,]+ rows?$/).click({ timeout: WORKER_TIMEOUT_MS });
  await expect(getButton(page, 'Undo')).toBeVisible({ timeout: WORKER_TIMEOUT_MS });
}
