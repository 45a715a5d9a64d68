import { connectApi, executeSql, expect, getButton, signIn } from '../support';
import { DEMO_USERS, test } from '../support/screenshots';
import { pickSample, waitForResult } from '../support/shelf';

async function findPhotographedAccountId(): Promise<string> {
  const [photo] = await (await connectApi(DEMO_USERS.field)).list('/photos');
  return photo.accountId;
}

test('shelf share of an account', async ({ page, capture }) => {
  await signIn(page, DEMO_USERS.field, `/accounts/${await findPhotographedAccountId()}?tab=shelf`);
  await expect(page.getByText('Share by brand')).toBeVisible();
  await capture('account-shelf');
  await page.getByText('Photos', { exact: true }).scrollIntoViewIfNeeded();
  await capture('account-shelf-trend');
});

test('shelf photo and corrections', async ({ page, context, capture }) => {
  await signIn(page, DEMO_USERS.field, `/accounts/${await findPhotographedAccountId()}`);
  await getButton(page, 'Start visit').click();
  await getButton(page, /^Shelf photos/).click();
  await capture('shelf-camera');
  await context.setOffline(true);
  await pickSample(page, 'shelf-1');
  await capture('shelf-waiting');
  await context.setOffline(false);
  await waitForResult(page);
  await getButton(page, 'Increase Solano facings').click();
  await capture('shelf-result');
  await getButton(page, 'Zoom in or out').click();
  await capture('shelf-zoomed');

  await getButton(page, /^Unknown brand/).click();
  await capture('shelf-review');
  await getButton(page, 'Name').click();
  await capture('shelf-product-picker');
  await page.getByRole('textbox').fill('Marlow');
  await getButton(page, /^Use/).click();
  await getButton(page, 'Save counts').click();
  await getButton(page, 'Done').click();
  await capture('shelf-photos');

  await getButton(page, 'Back').click();
  await getButton(page, 'Check out').click();
  await getButton(page, 'Complete visit').click();
});

test('failed analysis', async ({ page, capture }) => {
  const photo = (await (await connectApi(DEMO_USERS.field)).list('/photos')).at(-1);
  await executeSql(`DELETE FROM detections WHERE photo_id = '${photo.id}'`);
  await executeSql(`UPDATE shelf_photos SET status = 'failed' WHERE id = '${photo.id}'`);
  await signIn(page, DEMO_USERS.executive, `/shelf-photos/${photo.id}`);
  await capture('shelf-failed');

  await getButton(page, 'Try again').click();
  await expect(page.getByTestId('our-share')).toBeVisible({ timeout: 45_000 });
});

test('pack shots', async ({ page, capture }) => {
  await signIn(page, DEMO_USERS.admin, '/admin/products');
  await getButton(page, 'Actions for Blue Heron Vodka').click();
  await getButton(page, 'Pack shots').click();
  await capture('pack-shots');
});
