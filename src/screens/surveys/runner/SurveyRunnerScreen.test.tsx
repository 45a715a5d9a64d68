import { act, screen, userEvent } from '@testing-library/react-native';

import { buildQuestion, buildResponse, buildSurvey } from '../../../../testing/execution';
import { buildAccount, buildVisit } from '../../../../testing/records';
import { renderVisitTasks } from '../../../../testing/renderVisitTasks';
import type { TestSetup } from '../../../../testing/testSession';
import type { SurveyResponse } from '../../../features/surveys/surveys';
import { pullChanges } from '../../../sync/pullChanges';

const OTHER_USER_ID = '00000000-0000-4000-8000-0000000000aa';
const account = buildAccount();
const visit = buildVisit({ accountId: account.id });
const survey = buildSurvey();

interface RunnerSetup extends Pick<TestSetup, 'platform' | 'user'> {
  openedVisit?: typeof visit;
  openedSurvey?: typeof survey;
  surveyResponses?: SurveyResponse[];
}

async function renderRunner({
  openedVisit = visit,
  openedSurvey = survey,
  surveyResponses = [],
  ...setup
}: RunnerSetup = {}) {
  const records = { surveys: [openedSurvey], surveyResponses };
  const session = await renderVisitTasks({ ...setup, visit: openedVisit, account, records });
  // After a relaunch, the stored cursor is already past the new stand-in's seed records.
  session.api.feed.putRecords({ ...records, visits: [openedVisit] });
  await act(() => session.store.dispatch(pullChanges()));
  await userEvent.press(screen.getByRole('button', { name: /^Surveys/ }));
  return session;
}

const findPriceField = () => screen.findByLabelText('Price?');
const pressButton = async (name: string | RegExp) =>
  userEvent.press(await screen.findByRole('button', { name }));
const savedDraft = buildResponse({
  accountId: account.id,
  visitId: visit.id,
  surveyId: survey.id,
  status: 'draft',
  answers: { price: 12.5 },
});

/** Types an answer, ends the process without a lifecycle event, and launches on the same storage. */
async function answerAndRelaunch(setup: RunnerSetup = {}) {
  const { platform, stop } = await renderRunner();
  await userEvent.type(await findPriceField(), '29.99');
  await act(async () => stop());
  await screen.unmountAsync();
  await renderRunner({ platform, ...setup });
}

test('an answer entered just before the process dies is there after the relaunch', async () => {
  await answerAndRelaunch();

  expect(await findPriceField()).toHaveDisplayValue('29.99');
});

test.each<[string, RunnerSetup]>([
  ['visit', { openedVisit: buildVisit({ accountId: account.id }) }],
  ['survey version', { openedSurvey: { ...survey, version: 2 } }],
  [
    'user',
    {
      user: { id: OTHER_USER_ID, email: 'marcus@example.com' },
      openedVisit: { ...visit, userId: OTHER_USER_ID },
    },
  ],
])('a draft does not reopen for another %s', async (_difference, setup) => {
  await answerAndRelaunch(setup);

  expect(await findPriceField()).toHaveDisplayValue('');
});

test('a version that syncs while the runner is open does not replace its questions', async () => {
  const { api, store, getQueuedRequests } = await renderRunner();
  await userEvent.type(await findPriceField(), '29.99');
  const questions = [buildQuestion({ id: 'other', text: 'Stock?' })];
  api.feed.putRecords({ surveys: [{ ...survey, version: 2, questions }] });
  await act(() => store.dispatch(pullChanges()));

  await userEvent.press(screen.getByRole('button', { name: 'Submit' }));

  expect(getQueuedRequests()).toMatchObject([
    { args: { surveyResponseCreate: { surveyVersion: 1, answers: { price: 29.99 } } } },
  ]);
});

test('another rep’s visit does not open the runner', async () => {
  await renderRunner({ openedVisit: { ...visit, userId: OTHER_USER_ID } });

  expect(await screen.findByText('Start a visit or log a call first')).toBeOnTheScreen();
});

test('the sign button makes a number negative', async () => {
  const { getQueuedRequests } = await renderRunner();
  await userEvent.type(await findPriceField(), '2.5');

  await pressButton('Switch between positive and negative');
  await pressButton('Submit');

  expect(getQueuedRequests()).toMatchObject([
    { args: { surveyResponseCreate: { status: 'submitted', answers: { price: -2.5 } } } },
  ]);
});

test('Save draft queues the answers as a draft', async () => {
  const { getQueuedRequests } = await renderRunner();
  await userEvent.type(await findPriceField(), '29.99');

  await pressButton('Save draft');

  expect(await screen.findByText('Draft')).toBeOnTheScreen();
  expect(getQueuedRequests()).toMatchObject([
    { args: { surveyResponseCreate: { status: 'draft', answers: { price: 29.99 } } } },
  ]);
});

test('a draft saved on another device reopens', async () => {
  await renderRunner({ surveyResponses: [savedDraft] });

  expect(await findPriceField()).toHaveDisplayValue('12.5');
});

test('an unchanged draft is not sent again', async () => {
  const { getQueuedRequests } = await renderRunner({ surveyResponses: [savedDraft] });

  await pressButton('Save draft');

  await screen.findByText('Draft saved');
  expect(getQueuedRequests()).toEqual([]);
});

test('a malformed number is not saved in a draft', async () => {
  const { getQueuedRequests } = await renderRunner();
  await userEvent.type(await findPriceField(), '1.2.3');

  await pressButton('Save draft');

  expect(screen.getByText(/^Enter a number, such as/)).toBeOnTheScreen();
  expect(getQueuedRequests()).toEqual([]);
});
