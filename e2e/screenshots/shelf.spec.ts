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
  // A user can have one open visit, and visits.spec.ts opens the field rep's at the same time.
  await signIn(page, DEMO_USERS.executive, `/accounts/${await findPhotographedAccountId()}`);
  await getButton(page, 'Start visit').click();
  await getButton(page, /^Shelf photos/).click();
  await getButton(page, /library/).waitFor();
  const photoListUrl = page.url();
  await context.setOffline(true);
  await pickSample(page, 'shelf-1');
  await capture('shelf-waiting');
  await page.route('**/api/photos', () => {}, { times: 1 });
  await context.setOffline(false);
  await expect(page.getByText('Uploading the photo')).toBeVisible();
  await capture('shelf-uploading');
  await page.reload();
  await waitForResult(page);
  await getButton(page, 'Increase Solano facings').click();
  await capture('shelf-result');

  await getButton(page, /to check$/).click();
  await capture('shelf-review');
  await getButton(page, 'Name').click();
  await capture('shelf-product-picker');
  await page.getByRole('textbox').fill('Marlow');
  await getButton(page, /^Use/).click();
  await getButton(page, 'Add a brand').click();
  await getButton(page, /^Kingsgate Rye/).click();
  await capture('shelf-add-brand');
  await getButton(page, 'Add').click();
  await getButton(page, 'Save counts').click();
  await page.goto(photoListUrl);
  await capture('shelf-photos');

  await page.goto(photoListUrl.replace('/shelf', ''));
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
