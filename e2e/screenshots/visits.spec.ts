import { connectApi, createTestOrg, expect, getButton, signIn } from '../support';
import { findDemoAccountId } from '../support/demoAccounts';
import { DEMO_USERS, test } from '../support/screenshots';

const DAY_MS = 86_400_000;

test.use({
  geolocation: { latitude: 41.5868, longitude: -93.625, accuracy: 12 },
  permissions: ['geolocation', 'microphone'],
});

test('visit', async ({ page, capture }) => {
  await signIn(page, DEMO_USERS.field, `/accounts/${await findDemoAccountId('410 Locust')}`);
  await getButton(page, /^(Start|Resume) visit/).click();
  await page
    .getByRole('textbox', { name: 'Note' })
    .fill('Marta will take five cases of the rye if we staff a Saturday tasting.');
  await capture('visit');

  await getButton(page, 'Check out').click();
  await capture('check-out');
  await getButton(page, 'Complete visit').click();
  await expect(page.getByText('Visit completed')).toBeVisible();
});

test('flagged visit left open overnight', async ({ page, capture }) => {
  const org = await createTestOrg();
  const account = await org.createAccount({ lat: null, lng: null });
  const nextAccount = await org.createAccount({ name: 'The Copper Still' });
  const api = await connectApi(org.users.field);
  await api.post('/visits', {
    accountId: account.id,
    checkInAt: new Date(Date.now() - DAY_MS).toISOString(),
    checkInLat: account.lat + 0.02,
    checkInLng: account.lng,
    checkInAccuracyM: 10,
  });
  await signIn(page, org.users.field);
  await capture('home-open-visit');

  await getButton(page, 'Resume visit').click();
  await capture('visit-left-open');

  await page.goto(`/accounts/${nextAccount.id}`);
  await getButton(page, 'Start visit').click();
  await capture('visit-conflict');

  await getButton(page, 'Complete it and continue').click();
  await capture('visit-duration');
});

test('visit outside the replica', async ({ page, capture, captureRequestStates }) => {
  const path = `/visits/${crypto.randomUUID()}`;
  await signIn(page, DEMO_USERS.field, path);
  await capture('visit-missing');

  await captureRequestStates('visit', path, '**/api/visits/*');
});

test('team visit states', async ({ page, capture, captureRequestStates }) => {
  await signIn(page, DEMO_USERS.emptyOrgAdmin, '/team-visits');
  await capture('team-visits-empty');

  await captureRequestStates('team-visits', '/team-visits', '**/api/visits?*');
});
