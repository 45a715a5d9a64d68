import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../testing/pressButton';
import { buildAccount, buildNote, buildVisit } from '../../../testing/records';
import { renderApp } from '../../../testing/renderApp';
import type { Visit } from '../../features/visits/visits';
import { selectRecord, selectRecords } from '../../sync';

const account = buildAccount({ locationPrecision: 'postal_code' });
const otherAccount = buildAccount({ name: 'The Copper Still' });
const accounts = [account, otherAccount];
const FLAGGED_FIX = {
  checkInLat: 41.6,
  checkInLng: -93.66,
  checkInAccuracyM: 10,
  distanceM: 1600,
  flagged: true,
};
const USE_POSITION = 'Use my position for this account';

async function renderVisit(fields: Partial<Visit> = {}) {
  const visit = buildVisit({ accountId: account.id, ...fields });
  const notes = [
    buildNote({ accountId: account.id, visitId: visit.id, text: 'Five cases of rye.' }),
  ];
  return {
    visit,
    ...(await renderApp({
      path: `visits/${visit.id}`,
      records: { accounts, notes, visits: [visit] },
    })),
  };
}

describe('starting a visit while another is open', () => {
  async function startSecondVisit() {
    const visits = [buildVisit({ accountId: otherAccount.id })];
    const { store } = await renderApp({
      path: `accounts/${account.id}`,
      records: { accounts, visits },
    });
    await pressButton('Start visit');
    return () =>
      Object.fromEntries(
        selectRecords(store.getState(), 'visits').map(visit => [visit.accountId, visit.status]),
      );
  }

  test.each([
    ['Complete it and continue', 'completed'],
    ['Abandon it and continue', 'abandoned'],
  ])('"%s" leaves the first %s', async (label, status) => {
    const getStatusByAccountId = await startSecondVisit();

    await pressButton(label);

    await screen.findByRole('button', { name: 'Check out' });
    expect(getStatusByAccountId()).toEqual({ [otherAccount.id]: status, [account.id]: 'open' });
  });

  test('dismissing the prompt changes nothing', async () => {
    const getStatusByAccountId = await startSecondVisit();

    await pressButton('Close');

    expect(getStatusByAccountId()).toEqual({ [otherAccount.id]: 'open' });
  });
});

test('a flagged check-in can move an approximate pin', async () => {
  const { store } = await renderVisit(FLAGGED_FIX);

  await pressButton(USE_POSITION);

  expect(selectRecord(store.getState(), 'accounts', account.id)).toMatchObject({
    lat: 41.6,
    lng: -93.66,
    locationPrecision: 'exact',
  });
});

test('an approximate fix is not offered as the pin', async () => {
  await renderVisit({ ...FLAGGED_FIX, checkInAccuracyM: 3000 });

  await screen.findByText(/only accurate to 1.9 mi/);

  expect(screen.queryByRole('button', { name: USE_POSITION })).toBeNull();
});

test('check-out lists what was recorded', async () => {
  await renderVisit();

  await pressButton('Check out');

  expect(screen.getByText('1 note')).toBeOnTheScreen();
});

test('a visit left open overnight prompts its owner', async () => {
  await renderVisit({ checkInAt: '2024-03-01T12:00:00Z' });

  expect(await screen.findByText('This visit is still open')).toBeOnTheScreen();
});

test('a completed visit shows its notes', async () => {
  await renderVisit({ status: 'completed', checkOutAt: new Date().toISOString() });

  expect(await screen.findByText('Five cases of rye.')).toBeOnTheScreen();
});

test("another rep's open visit cannot be checked out", async () => {
  await renderVisit({ userId: 'another-rep' });

  await screen.findByText('In progress');

  expect(screen.queryByRole('button', { name: 'Check out' })).toBeNull();
});
