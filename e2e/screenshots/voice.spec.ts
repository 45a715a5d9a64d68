import { createTestOrg, expect, getButton, signIn } from '../support';
import { findChromium } from '../support/chromium';
import { test } from '../support/screenshots';

test.use({
  permissions: ['microphone'],
  launchOptions: { executablePath: findChromium(), args: ['--use-fake-device-for-media-stream'] },
});

test('dictation', async ({ page, capture }) => {
  const org = await createTestOrg();
  const account = await org.createAccount();
  await signIn(page, org.users.field, `/accounts/${account.id}`);
  await getButton(page, 'Start visit').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Marta will take five cases of the rye.');

  await getButton(page, 'Dictate').click();
  await capture('dictation');

  // Chromium's fake microphone produces a beep and no speech.
  await getButton(page, 'Stop dictating').click();
  await expect(page.getByText(/Type your note instead/)).toBeVisible({ timeout: 60_000 });
  await capture('dictation-failed');
});
