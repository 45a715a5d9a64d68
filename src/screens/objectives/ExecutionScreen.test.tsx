import { screen, userEvent } from '@testing-library/react-native';

import { buildExecution, buildObjective } from '../../../testing/execution';
import { buildAccount, buildVisit } from '../../../testing/records';
import { renderVisitTasks } from '../../../testing/renderVisitTasks';
import type { Execution, Objective } from '../../features/objectives/objectives';

const account = buildAccount();
const visit = buildVisit({ accountId: account.id });
const facings = buildObjective({ title: 'Reach four facings', evidence: 'number', target: 4 });

const pressButton = async (name: string) =>
  userEvent.press(await screen.findByRole('button', { name }));

function renderVisit(objectives: Objective[], objectiveExecutions: Execution[] = []) {
  return renderVisitTasks({ visit, account, records: { objectives, objectiveExecutions } });
}

async function enterFacings(text: string) {
  const session = await renderVisit([facings]);
  await pressButton('Objectives');
  await userEvent.type(await screen.findByLabelText('Number'), text);
  return session;
}

test('a number that reaches the target is saved as done', async () => {
  const { getQueuedRequests } = await enterFacings('4');

  await pressButton('Mark done');

  expect(getQueuedRequests()).toMatchObject([
    { args: { objectiveExecutionCreate: { visitId: visit.id, status: 'done', value: '4' } } },
  ]);
});

test('a number below the target cannot be marked done', async () => {
  const { getQueuedRequests } = await enterFacings('3');

  await pressButton('Mark done');

  expect(screen.getByText(/below the target/)).toBeOnTheScreen();
  expect(getQueuedRequests()).toEqual([]);
});

test('a failure needs a reason', async () => {
  const { getQueuedRequests } = await enterFacings('3');

  await pressButton('Mark failed');
  await pressButton('Save as failed');

  expect(screen.getByText('Choose or write a reason.')).toBeOnTheScreen();
  expect(getQueuedRequests()).toEqual([]);
});

test('a failure keeps the number that was taken', async () => {
  const { getQueuedRequests } = await enterFacings('3');

  await pressButton('Mark failed');
  await pressButton('No space');
  await pressButton('Save as failed');

  expect(getQueuedRequests()).toMatchObject([
    { args: { objectiveExecutionCreate: { status: 'failed', value: '3', reason: 'No space' } } },
  ]);
});

test('a visit expects an objective that failed earlier, but not one that is done', async () => {
  const display = buildObjective();
  await renderVisit(
    [display, facings],
    [
      buildExecution({ accountId: account.id, objectiveId: display.id }),
      buildExecution({ accountId: account.id, objectiveId: facings.id, status: 'failed' }),
    ],
  );

  expect(screen.getByText('Reach four facings')).toBeOnTheScreen();
  expect(screen.getByText('0 of 1')).toBeOnTheScreen();
});

test('the answer no asks for the reason at once', async () => {
  await renderVisit([buildObjective({ evidence: 'yes_no' })]);
  await pressButton('Objectives');

  await userEvent.press(await screen.findByRole('radio', { name: 'No' }));

  expect(await screen.findByText('What got in the way?')).toBeOnTheScreen();
});
