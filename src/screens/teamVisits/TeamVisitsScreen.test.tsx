import { screen } from '@testing-library/react-native';

import type { Handler } from '../../../dev/standIns/api/messages';
import { pressButton } from '../../../testing/pressButton';
import { buildAccount, buildVisit } from '../../../testing/records';
import { renderScreen } from '../../../testing/renderScreen';
import { TeamVisitsScreen } from './TeamVisitsScreen';

const account = buildAccount({ locationPrecision: 'postal_code' });
const visit = buildVisit({ accountId: account.id });

function renderTeamVisits(listVisits: Handler) {
  return renderScreen(<TeamVisitsScreen />, {
    user: { role: 'executive' },
    records: { accounts: [account] },
    handlers: { 'GET /visits': listVisits },
  });
}

test('a flag against an approximate pin says so', async () => {
  const items = [{ ...visit, distanceM: 1600, flagged: true }];

  await renderTeamVisits(() => ({ body: { items, nextCursor: null } }));

  expect(await screen.findByText('Approximate pin')).toBeOnTheScreen();
});

test('filters that match nothing can be cleared', async () => {
  await renderTeamVisits(({ params }) => ({
    body: { items: params.flaggedOnly ? [] : [visit], nextCursor: null },
  }));
  await pressButton('Flagged');

  await pressButton('Clear filters');

  expect(await screen.findByText(account.name)).toBeOnTheScreen();
});
