import type { Page } from '@playwright/test';
import { connectApi, expect, getButton, signIn, test, waitForServiceWorker } from '../support';
import { createPitchbook, drawPitchbook } from '../support/documents';

async function chooseFile(page: Page, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, /^Choose a file/).click();
  await (await chooser).setFiles({ name, mimeType: 'application/pdf', buffer });
}

test('an admin uploads a pitchbook and the rep is notified', async ({ page, org }) => {
  await signIn(page, org.users.admin, '/documents');
  await getButton(page, 'Upload a document').click();
  await chooseFile(page, 'Solano_spring_range.pdf', drawPitchbook());
  await getButton(page, 'Upload').click();

  await expect(getButton(page, /^Solano spring range 5 pages/)).toBeVisible();
  const repApi = await connectApi(org.users.field);
  expect(await repApi.list('/notifications')).toMatchObject([{ code: 'document_added' }]);
});

test('a file that only has the name of a PDF is refused', async ({ page, org }) => {
  await signIn(page, org.users.admin, '/documents/form');
  await chooseFile(page, 'Price list.pdf', Buffer.from('brand,price\nSolano,31.99'));
  await getButton(page, 'Upload').click();

  await expect(page.getByText('This type of file is not supported.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Price list');
});

test('a swipe turns the page', async ({ page, org }) => {
  const { id } = await createPitchbook(org);
  await signIn(page, org.users.field, `/documents/${id}`);
  const cover = page.getByRole('img', { name: /TRADE PRESENTATION/ });

  await cover.dragTo(cover, {
    sourcePosition: { x: 300, y: 90 },
    targetPosition: { x: 60, y: 90 },
  });

  await expect(page.getByRole('img', { name: /Why it sells/ })).toBeVisible();
});

test('a rep presents offline and the time reaches the visit', async ({ page, context, org }) => {
  const pitchbook = await createPitchbook(org);
  const account = await org.createAccount();
  await signIn(page, org.users.field, `/accounts/${account.id}`);
  await getButton(page, 'Start visit').click();
  await getButton(page, /^Pitchbook/).click();
  await expect(page.getByRole('img', { name: /is saved for offline use/ })).toBeVisible();
  await waitForServiceWorker(page);

  await context.setOffline(true);
  await getButton(page, /^Solano spring range/).click();
  await getButton(page, 'Present').click();
  const presentation = page.getByRole('dialog');
  await presentation.getByRole('button', { name: 'Next page' }).click();
  await expect(presentation.getByRole('img', { name: /Why it sells/ })).toBeVisible();
  await page.waitForTimeout(1000);
  await getButton(page, 'Close').click();
  await context.setOffline(false);

  await expect
    .poll(() => org.adminApi.list('/presentation-logs'))
    .toMatchObject([{ documentId: pitchbook.id, accountId: account.id }]);
});
