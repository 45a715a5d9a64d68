import { createTestOrg, getButton, signIn } from '../support';
import {
  addEvidencePhoto,
  COMMENT_QUESTION,
  createObjective,
  createSurvey,
  openTask,
  POSITION_QUESTION,
  PRICE_QUESTION,
} from '../support/execution';
import { test } from '../support/screenshots';

test('objectives and a survey in a visit', async ({ page, capture }) => {
  const org = await createTestOrg();
  const description = 'At least six cases near the entrance, with the winter header card.';
  await createObjective(org, { description, supplierId: org.supplier.id });
  await createObjective(org, { title: 'Reach four facings', evidence: 'number', target: 4 });
  await createObjective(org, { title: 'Book a gin tasting', evidence: 'yes_no' });
  await createSurvey(org, [PRICE_QUESTION, POSITION_QUESTION, COMMENT_QUESTION]);
  const account = await org.createAccount();
  await signIn(page, org.users.field, `/accounts/${account.id}`);
  await getButton(page, 'Start visit').click();
  await openTask(page, 'Objectives');

  await getButton(page, /^Build a floor display/).click();
  await addEvidencePhoto(page);
  await capture('objective-photo');
  await getButton(page, 'Mark done').click();
  await getButton(page, /^Reach four facings/).click();
  await page.getByRole('textbox', { name: 'Number' }).fill('3');
  await getButton(page, 'Mark done').click();
  await getButton(page, 'Mark failed').click();
  await getButton(page, 'No space').click();
  await capture('objective-failure');
  await getButton(page, 'Save as failed').click();
  await capture('objective-checklist');
  await getButton(page, 'Back to the visit').click();

  await openTask(page, 'Surveys');
  await page.getByRole('textbox', { name: PRICE_QUESTION.text }).fill('29.99');
  await getButton(page, 'Next').click();
  await getButton(page, 'Next').click();
  await getButton(page, 'Submit').click();
  await capture('survey-runner');
  await page.getByRole('radio', { name: 'Eye level' }).click();
  await getButton(page, 'Submit').click();

  const visitUrl = await page.waitForURL(/\/visits\//).then(() => page.url());
  await getButton(page, 'Check out').click();
  await getButton(page, 'Complete visit').click();
  await getButton(page, 'Start visit').waitFor();
  await page.goto(visitUrl);
  await page.getByText('Submitted surveys').scrollIntoViewIfNeeded();
  await capture('visit-results');
});
