import { execFileSync } from 'node:child_process';
import type { Page } from '@playwright/test';
import { PYTHON } from '../../dev/scripts/stack';
import { expect, getButton, signIn, test, type TestOrg } from '../support';
import { findChromium } from '../support/chromium';

// The recogniser's package includes this sample: "Ever tried? Ever failed? No matter. …"
const SAMPLE_PATH = execFileSync(
  PYTHON,
  ['-c', 'import moonshine_voice; print(moonshine_voice.get_assets_path() / "beckett.wav")'],
  { encoding: 'utf8' },
).trim();
const SAMPLE_DURATION_MS = 10_000;

test.use({
  launchOptions: {
    executablePath: findChromium(),
    args: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-audio-capture=${SAMPLE_PATH}%noloop`,
    ],
  },
});

async function startVisit(page: Page, org: TestOrg) {
  const account = await org.createAccount();
  await signIn(page, org.users.field, `/accounts/${account.id}`);
  await getButton(page, 'Start visit').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Marta quoted this.');
}

test('a recording is transcribed and saved as a voice note', async ({ page, context, org }) => {
  await context.grantPermissions(['microphone']);
  await startVisit(page, org);

  await getButton(page, 'Dictate').click();
  await page.waitForTimeout(SAMPLE_DURATION_MS);
  await getButton(page, 'Stop dictating').click();

  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue(
    /^Marta quoted this\. .*try again/i,
    { timeout: 60_000 },
  );
  await getButton(page, 'Check out').click();
  await getButton(page, 'Complete visit').click();
  await expect.poll(() => org.adminApi.list('/notes')).toMatchObject([{ source: 'voice' }]);
});

test('the microphone button is hidden without permission', async ({ page, context, org }) => {
  await context.grantPermissions([]);
  await startVisit(page, org);

  await expect(getButton(page, 'Dictate')).toBeHidden();
});
