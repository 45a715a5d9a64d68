import { blockDialer, getButton, signIn } from '../support';
import { DEMO_USERS, test } from '../support/screenshots';

test('call list and log', async ({ page, capture }) => {
  await blockDialer(page);
  await signIn(page, DEMO_USERS.inside, '/calls');
  await page.waitForLoadState('networkidle');
  await capture('calls');

  await page.getByTestId('call-row').last().getByRole('button').last().click();
  await page.getByRole('radio', { name: 'Took an order' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Four cases of Solano Blanco.');
  await capture('calls-log');

  await getButton(page, 'Save call').click();
  await getButton(page, 'Objectives and surveys').click();
  await capture('calls-detail');
});
