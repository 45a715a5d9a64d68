import { buildExecution, buildObjective } from '../../../testing/execution';
import { buildAccount, buildMarket } from '../../../testing/records';
import { getPhase, listLatestExecutions, listMarketObjectives } from './objectives';
import { countProgress, listAccountProgress } from './progress';

const chicago = buildMarket({ timeZone: 'America/Chicago' });
const madrid = buildMarket({ timeZone: 'Europe/Madrid' });
const mayObjective = buildObjective({ startDate: '2024-05-01', endDate: '2024-05-31' });

test.each([
  ['2024-05-01T04:59:00Z', 'scheduled'],
  ['2024-05-01T05:00:00Z', 'running'],
  ['2024-06-01T04:59:00Z', 'running'],
  ['2024-06-01T05:00:00Z', 'ended'],
])('at %s a May objective in Chicago is %s', (instant, expectedPhase) => {
  expect(getPhase(mayObjective, [chicago], Date.parse(instant))).toBe(expectedPhase);
});

test('an objective runs until it has ended in its last market', () => {
  expect(getPhase(mayObjective, [madrid, chicago], Date.parse('2024-06-01T01:00Z'))).toBe(
    'running',
  );
});

test('a market lists its own objectives and those for every market', () => {
  const objectives = [[chicago.id], [], [madrid.id]].map(marketIds =>
    buildObjective({ marketIds }),
  );

  expect(listMarketObjectives(objectives, chicago, Date.now())).toEqual(objectives.slice(0, 2));
});

test('the latest execution counts, whatever the order of arrival', () => {
  const latest = buildExecution({ status: 'failed', executedAt: '2024-05-02T15:00:00Z' });

  expect(listLatestExecutions([latest, buildExecution()])).toEqual([latest]);
});

test('progress counts only active accounts in the objective’s markets', () => {
  const objective = buildObjective({ marketIds: [chicago.id] });
  const accounts = [
    buildAccount({ marketId: chicago.id }),
    buildAccount({ marketId: chicago.id, archived: true }),
    buildAccount({ marketId: madrid.id }),
  ];
  const executions = accounts.map(({ id }) =>
    buildExecution({ objectiveId: objective.id, accountId: id }),
  );

  expect(countProgress(listAccountProgress(objective, accounts, executions))).toEqual({
    accountCount: 1,
    doneCount: 1,
    failedCount: 0,
  });
});
