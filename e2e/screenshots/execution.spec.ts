import { createTestOrg, expect, getButton, signIn } from '../support';
import {
  addEvidencePhoto,
  COMMENT_QUESTION,
  createObjective,
  createSurvey,
  openNewCall,
  openTask,
  PHOTO_QUESTION,
  POSITION_QUESTION,
} from '../support/execution';
import { test } from '../support/screenshots';

const LONG_ACCOUNT_NAME = 'The Honourable Company of Wine Merchants and Purveyors of Fine Spirits';
const LONG_TITLE =
  'Reach 12,000 points in the distributor’s winter programme for Solano Blanco, Reposado and Añejo';
const TEMPERATURE_QUESTION = { type: 'number', text: 'How cold is the cooler, in °C?' };
const RIVALS_QUESTION = {
  type: 'multi_choice',
  text: 'Which rival brands have a floor display, an end cap or a price promotion this week?',
  options: ['Blue Heron', 'Kingsgate', 'Red Mesa, including its ready-to-drink margarita range'],
};

test('objectives in a visit', async ({ page, context, capture }) => {
  const org = await createTestOrg();
  const description = 'At least six cases near the entrance, with the winter header card.';
  await createObjective(org, { description, supplierId: org.supplier.id });
  await createObjective(org, { title: LONG_TITLE, evidence: 'number', target: 12000 });
  await createObjective(org, { title: 'Book a gin tasting', evidence: 'yes_no' });
  const account = await org.createAccount({ name: LONG_ACCOUNT_NAME });
  await signIn(page, org.users.field, `/accounts/${account.id}`);
  await getButton(page, 'Start visit').click();
  await openTask(page, 'Objectives');

  await getButton(page, /^Reach 12,000/).click();
  await page.getByRole('textbox', { name: 'Number' }).fill('11250.5');
  await getButton(page, 'Mark done').click();
  await capture('objective-below-target');
  await getButton(page, 'Mark failed').click();
  await getButton(page, 'No space').click();
  await capture('objective-failure');
  await getButton(page, 'Save as failed').click();

  await getButton(page, /^Build a floor display/).click();
  await getButton(page, 'Mark done').click();
  await capture('objective-photo-missing');
  await addEvidencePhoto(page);
  await context.setOffline(true);
  await getButton(page, 'Retake').click();
  await getButton(page, 'Take photo').click();
  await expect(page.getByText('Uploads when online')).toBeVisible();
  await capture('objective-photo-offline');
  await context.setOffline(false);
  await getButton(page, 'Mark done').click();
  await capture('objective-checklist');
  await getButton(page, /^Photo: Build/).click();
  await capture('evidence-photo');
});

test('a survey on a call', async ({ page, capture }) => {
  const org = await createTestOrg();
  await createObjective(org, { title: 'Book a gin tasting', evidence: 'yes_no' });
  await createSurvey(org, [
    TEMPERATURE_QUESTION,
    POSITION_QUESTION,
    RIVALS_QUESTION,
    { ...PHOTO_QUESTION, required: false },
    COMMENT_QUESTION,
  ]);
  await org.adminApi.post('/surveys', { title: LONG_TITLE, questions: [COMMENT_QUESTION] });
  await openNewCall(page, org);
  await openTask(page, 'Objectives');
  await page.getByRole('radio', { name: 'Yes' }).click();
  await capture('objective-yes-no');
  await getButton(page, 'Mark done').click();

  await openTask(page, 'Surveys');
  await getButton(page, /^Price check/).click();
  await page.getByRole('textbox', { name: TEMPERATURE_QUESTION.text }).fill('2.5');
  await getButton(page, 'Switch between positive and negative').click();
  await capture('survey-number');
  await getButton(page, 'Save draft').click();
  await capture('survey-checklist');

  await getButton(page, /^Price check/).click();
  await getButton(page, 'Next').click();
  await page.getByRole('checkbox', { name: /^Red Mesa/ }).click();
  await capture('survey-multiple-choice');
  await getButton(page, 'Next').click();
  await addEvidencePhoto(page);
  await getButton(page, 'Next').click();
  await getButton(page, 'Submit').click();
  await capture('survey-required');
  await page.getByRole('radio', { name: 'Eye level' }).click();
  await getButton(page, 'Submit').click();
  await capture('survey-submitted');
});
