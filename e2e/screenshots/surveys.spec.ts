import { expect, getButton, signIn } from '../support';
import { DEMO_USERS, test } from '../support/screenshots';

test('survey report', async ({ page, capture, captureRequestStates }) => {
  await signIn(page, DEMO_USERS.executive, '/survey-reports');
  await expect(page.getByText('Median')).toBeVisible();
  await capture('survey-report');
  await captureRequestStates('survey-report', '/survey-reports', '**/api/surveys/*/report*');
});

test('survey builder', async ({ page, context, capture }) => {
  await signIn(page, DEMO_USERS.admin, '/admin/surveys');
  await capture('surveys');
  await getButton(page, /^Monthly price check/).click();
  await getButton(page, /Where is Solano Blanco/).click();
  await capture('survey-question');
  await getButton(page, 'Close').click();

  await getButton(page, 'Delete survey').click();
  await capture('survey-deletion');
  await getButton(page, 'Cancel').click();
  await context.setOffline(true);
  await capture('survey-builder-offline');
});

test('first survey', async ({ page, capture }) => {
  await signIn(page, DEMO_USERS.emptyOrgAdmin, '/survey-reports');
  await capture('survey-report-empty');

  await getButton(page, 'New survey').click();
  await getButton(page, 'Save').click();
  await capture('survey-builder-invalid');
});
