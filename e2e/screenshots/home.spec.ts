import { getButton, signIn } from '../support';
import { DEMO_USERS, test } from '../support/screenshots';

for (const role of ['field', 'inside', 'executive', 'emptyOrgAdmin'] as const) {
  test(`Home of ${role}`, async ({ page, capture }) => {
    await signIn(page, DEMO_USERS[role]);
    await page.waitForLoadState('networkidle');
    await capture(`home-${role}`);
  });
}

test('Home quick actions', async ({ page, capture }) => {
  await signIn(page, DEMO_USERS.field);
  await getButton(page, 'Quick actions').click();
  await capture('home-quick-actions');
});

test('Home states', async ({ page, captureRequestStates }) => {
  await signIn(page, DEMO_USERS.executive);
  await captureRequestStates('home', '/', '**/api/reports/*');
});
