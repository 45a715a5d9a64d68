import { blockDialer, createTestOrg, getButton, signIn } from '../support';
import { DEMO_USERS, test } from '../support/screenshots';

test('call list and log', async ({ page, capture }) => {
  await blockDialer(page);
  await signIn(page, DEMO_USERS.inside, '/calls');
  await page.waitForLoadState('networkidle');
  await capture('calls');

  await page.getByTestId('call-row').last().getByRole('button').last().click();
  await page.getByRole('radio', { name: 'Took an order' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Four cases of Solano Blanco.');
  await getButton(page, 'In a week').click();
  await capture('calls-log');

  await page.keyboard.press('Escape');
  await getButton(page, /^Follow-ups/).click();
  await capture('calls-follow-ups');
  await getButton(page, /^Call not logged yet/).click();

  await getButton(page, 'Save call').click();
  await getButton(page, 'Objectives and surveys').click();
  await capture('calls-detail');

  await getButton(page, 'Back').click();
  await getButton(page, /^Called today/).click();
  await capture('calls-today');
});

test('empty call list', async ({ page, capture }) => {
  const org = await createTestOrg();
  await signIn(page, org.users.inside, '/calls');
  await capture('calls-empty');
});
