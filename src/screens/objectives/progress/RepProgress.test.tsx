import { screen, userEvent } from '@testing-library/react-native';

import { buildExecution, buildObjective } from '../../../../testing/execution';
import { buildAccount, USER_ID } from '../../../../testing/records';
import { renderScreen } from '../../../../testing/renderScreen';
import { RepProgress } from './RepProgress';

const objective = buildObjective();
const doneAccount = buildAccount({ name: 'Alder Cellars', ownerUserId: USER_ID });
const records = {
  accounts: [
    doneAccount,
    buildAccount({ name: 'Birch Market', ownerUserId: USER_ID }),
    buildAccount({ name: 'Cedar Tavern', ownerUserId: 'colleague' }),
  ],
  objectiveExecutions: [buildExecution({ objectiveId: objective.id, accountId: doneAccount.id })],
};

beforeEach(() => renderScreen(<RepProgress objective={objective} />, { records }));

test('a rep first sees their own accounts that are still open', () => {
  expect(screen.getByText('Birch Market')).toBeOnTheScreen();
  expect(screen.queryByText(/Alder Cellars|Cedar Tavern/)).toBeNull();
});

test('the totals cover the accounts of every owner', () => {
  expect(screen.getByText('1 of 3 accounts')).toBeOnTheScreen();
});

test('a status chip shows the accounts with that status', async () => {
  await userEvent.press(screen.getByRole('button', { name: 'Done 1' }));

  expect(screen.getByText('Alder Cellars')).toBeOnTheScreen();
  expect(screen.queryByText('Birch Market')).toBeNull();
});
