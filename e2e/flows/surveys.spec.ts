import { readFile } from 'node:fs/promises';
import { connectApi, dragFirstRowToEnd, expect, getButton, signIn, test } from '../support';
import { createSurvey, POSITION_QUESTION, PRICE_QUESTION } from '../support/execution';

test('an admin builds, reorders, previews and saves a survey', async ({ page, org }) => {
  const getField = (name: string) => page.getByRole('textbox', { name, exact: true });
  await signIn(page, org.users.admin, '/admin/surveys');
  await getButton(page, 'New survey').click();
  await getField('Title').fill('Price check');
  await getButton(page, 'Add a question').click();
  await getField('Question').fill('Where is it?');
  await getField('Option 1').fill('Top');
  await getField('Option 2').fill('Bottom');
  await getButton(page, 'Save question').click();
  await getButton(page, 'Add a question').click();
  await getField('Question').fill('What does it cost?');
  await getButton(page, 'Number').click();
  await getButton(page, 'Save question').click();
  await getButton(page, 'Actions for question 2').click();
  await getButton(page, 'Move up').click();

  await getButton(page, 'Preview').click();
  await expect(page.getByRole('heading', { name: 'What does it cost?' })).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Price check 2 questions/)).toBeVisible();
  expect(await org.adminApi.list('/surveys')).toMatchObject([
    {
      questions: [
        { type: 'number', options: [] },
        { type: 'single_choice', options: ['Top', 'Bottom'], required: true },
      ],
    },
  ]);
});

test('dragging a question saves a new version', async ({ page, org }) => {
  const { id } = await createSurvey(org, [POSITION_QUESTION, PRICE_QUESTION]);
  await signIn(page, org.users.admin, `/admin/surveys/builder?surveyId=${id}`);

  await dragFirstRowToEnd(page);
  await expect(page.getByText(/Saving creates version 2/)).toBeVisible();
  await getButton(page, 'Save').click();

  await expect
    .poll(() => org.adminApi.list('/surveys'))
    .toMatchObject([{ version: 2, questions: [PRICE_QUESTION, POSITION_QUESTION] }]);
});

test('the report breaks down a response and exports it', async ({ page, org }) => {
  const survey = await createSurvey(org, [POSITION_QUESTION]);
  const account = await org.createAccount();
  const repApi = await connectApi(org.users.inside);
  const call = await repApi.post('/phone-calls', { accountId: account.id, outcome: 'connected' });
  await repApi.post('/survey-responses', {
    surveyId: survey.id,
    surveyVersion: 1,
    accountId: account.id,
    callId: call.id,
    answers: { [survey.questions[0].id]: 'Top shelf' },
  });
  await signIn(page, org.users.executive, '/survey-reports');

  const bar = page.getByRole('progressbar', { name: 'Top shelf' });
  await expect(bar).toHaveAttribute('aria-valuenow', '100');
  await getButton(page, 'Export').click();
  await page.getByRole('radio', { name: /CSV/ }).click();
  const download = page.waitForEvent('download');
  await getButton(page, 'Download').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('Top shelf');
});
