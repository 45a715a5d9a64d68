import { expect, getButton, signIn, test } from '../support';

const ONE_KILOMETER_IN_LATITUDE = 1000 / 111_195;

test('a visit started 1 km from the account opens flagged with its distance', async ({
  page,
  context,
  org,
}) => {
  const account = await org.createAccount();
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({
    latitude: account.lat + ONE_KILOMETER_IN_LATITUDE,
    longitude: account.lng,
    accuracy: 10,
  });
  await signIn(page, org.users.field, `/accounts/${account.id}`);

  await getButton(page, 'Start visit').click();

  await expect(page.getByText('Flagged: 0.6 mi from the account')).toBeVisible();
  await expect
    .poll(() => org.adminApi.list('/visits'))
    .toMatchObject([{ accountId: account.id, status: 'open', flagged: true, distanceM: 1000 }]);
});
