import { expect, getButton, signIn, test, unlock } from '../support';
import { COMMENT_QUESTION, createSurvey, openTask, PRICE_QUESTION } from '../support/execution';

test('the app locks when idle, and answers from before and after arrive in one response', async ({
  page,
  org,
}) => {
  await org.adminApi.patch('/org', { sessionTimeoutMin: 5 });
  const { questions } = await createSurvey(org, [PRICE_QUESTION, COMMENT_QUESTION]);
  const account = await org.createAccount();
  await page.clock.install();
  await signIn(page, org.users.field, `/accounts/${account.id}`);
  await getButton(page, 'Start visit').click();
  await openTask(page, 'Surveys');
  const priceField = page.getByRole('textbox', { name: PRICE_QUESTION.text });
  await priceField.fill('29.99');

  await page.clock.fastForward('06:00');

  await expect(page.getByText('Session locked')).toBeVisible();
  await expect(priceField).toBeHidden();

  await unlock(page, org.users.field.password);

  await expect(priceField).toHaveValue('29.99');
  await getButton(page, 'Next').click();
  await page.getByRole('textbox', { name: COMMENT_QUESTION.text }).fill('Wants a tasting');
  await getButton(page, 'Submit').click();
  await expect
    .poll(() => org.adminApi.list('/survey-responses'))
    .toMatchObject([
      { answers: { [questions[0].id]: 29.99, [questions[1].id]: 'Wants a tasting' } },
    ]);
});
