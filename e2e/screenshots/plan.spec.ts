import { getButton, signIn } from '../support';
import { DEMO_USERS, test } from '../support/screenshots';

test('week plan', async ({ page, capture }) => {
  await signIn(page, DEMO_USERS.field, '/plan');
  await capture('plan');

  await page.getByTestId('plan-stop').first().getByRole('button').click();
  await capture('plan-stop');

  await getButton(page, 'Move to another day').click();
  await capture('plan-move');
});

test('empty week', async ({ page, capture }) => {
  await signIn(page, DEMO_USERS.field, '/plan?date=2040-05-01');
  await capture('plan-empty');

  await getButton(page, 'Add accounts').click();
  await page.getByRole('checkbox').first().click();
  await capture('plan-add');
});
