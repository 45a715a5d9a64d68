import { expect, getButton, signIn, test } from '../support';
import { COMMENT_QUESTION, createSurvey, openTask, POSITION_QUESTION } from '../support/execution';

const DANGER_COLOR = 'rgb(190, 18, 60)';

test('submitting goes to the unanswered required question and highlights it', async ({
  page,
  org,
}) => {
  await createSurvey(org, [POSITION_QUESTION, COMMENT_QUESTION]);
  const account = await org.createAccount();
  await signIn(page, org.users.field, `/accounts/${account.id}`);
  await getButton(page, 'Start visit').click();
  await openTask(page, 'Surveys');
  const option = page.getByRole('radio', { name: 'Eye level' });
  await expect(option).not.toHaveCSS('border-top-color', DANGER_COLOR);
  await getButton(page, 'Next').click();

  await getButton(page, 'Submit').click();

  await expect(page.getByRole('heading', { name: POSITION_QUESTION.text })).toBeVisible();
  await expect(page.getByText('Answer this question to submit the survey.')).toBeVisible();
  await expect(option).toHaveCSS('border-top-color', DANGER_COLOR);
  expect(await org.adminApi.list('/survey-responses')).toEqual([]);

  await option.click();
  await getButton(page, 'Submit').click();

  await expect.poll(() => org.adminApi.list('/survey-responses')).toHaveLength(1);
});
