import { setTimeout as sleep } from 'node:timers/promises';
import type { Page } from '@playwright/test';
import { expect, getButton, signIn, test } from '../support';

const SCRIPT_DELAY_MS = 3000;

// On a browser's first load, the service worker has not cached the client yet.
test.use({ serviceWorkers: 'block' });

function delayScript(page: Page, chunkName: string) {
  return page.route(`**/assets/${chunkName}-*.js`, async route => {
    await sleep(SCRIPT_DELAY_MS);
    await route.continue();
  });
}

test('a visit opens offline right after a first load on a slow connection', async ({
  page,
  context,
  org,
}) => {
  const account = await org.createAccount();
  await delayScript(page, 'VisitScreen');
  await signIn(page, org.users.field, `/accounts/${account.id}`);
  await context.setOffline(true);

  await getButton(page, 'Start visit').click();

  await expect(page.getByRole('textbox', { name: 'Note' })).toBeVisible();
});

test('stops can be added offline right after a first load on a slow connection', async ({
  page,
  context,
  org,
}) => {
  const account = await org.createAccount();
  await delayScript(page, 'StopCandidateList');
  await signIn(page, org.users.field);
  await context.setOffline(true);

  await getButton(page, 'Add accounts').click();

  await expect(page.getByRole('checkbox', { name: account.name })).toBeVisible();
});

test('a screen whose script failed to load opens on a retry', async ({ page, org }) => {
  const account = await org.createAccount();
  await page.route('**/assets/VisitScreen-*.js', route => route.abort());
  await signIn(page, org.users.field, `/accounts/${account.id}`);
  await getButton(page, 'Start visit').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await page.unrouteAll();

  await getButton(page, 'Try again').click();

  await expect(page.getByRole('textbox', { name: 'Note' })).toBeVisible();
});
