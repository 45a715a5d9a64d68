import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../testing/pressButton';
import { buildAccount, buildNote, buildPlannedVisit, buildVisit } from '../../../testing/records';
import { renderApp } from '../../../testing/renderApp';
import type { Visit } from '../../features/visits/visits';
import { selectRecord, selectRecords } from '../../sync';
import { toPlainDate } from '../../utils/plainDates';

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

describe('a visit left open overnight', () => {
  async function renderOvernightVisit() {
    const { store, visit } = await renderVisit({ checkInAt: '2024-03-01T12:00:00Z' });
    return () => selectRecord(store.getState(), 'visits', visit.id);
  }

  test('prompts its owner', async () => {
    await renderOvernightVisit();

    expect(await screen.findByText('This visit is still open')).toBeOnTheScreen();
  });

  test('ends after the duration that its owner chooses', async () => {
    const getVisit = await renderOvernightVisit();
    await pressButton('Check out');
    await pressButton('Complete visit');

    await pressButton('About 30 minutes');

    expect(getVisit()).toMatchObject({
      status: 'completed',
      checkOutAt: '2024-03-01T12:30:00.000Z',
    });
  });

  test('stays open if the question about its duration is dismissed', async () => {
    const getVisit = await renderOvernightVisit();
    await pressButton('Check out');
    await pressButton('Complete visit');

    await pressButton('Close');

    expect(getVisit()?.status).toBe('open');
  });
});

test("an open visit shows the note of the day's stop", async () => {
  const visit = buildVisit({ accountId: account.id });
  const date = toPlainDate(visit.checkInAt);
  const plannedVisits = [buildPlannedVisit({ accountId: account.id, date, note: 'Bring rye' })];

  await renderApp({
    path: `visits/${visit.id}`,
    records: { accounts, visits: [visit], plannedVisits },
  });

  expect(await screen.findByText('Bring rye')).toBeOnTheScreen();
});

test("an open visit shows the account's previous note", async () => {
  const visit = buildVisit({ accountId: account.id });
  const notes = [
    buildNote({ accountId: account.id, text: 'Older', createdAt: '2024-03-01T12:00:00Z' }),
    buildNote({ accountId: account.id, text: 'Previous', createdAt: '2024-03-02T12:00:00Z' }),
  ];

  await renderApp({ path: `visits/${visit.id}`, records: { accounts, visits: [visit], notes } });

  expect(await screen.findByText('Previous')).toBeOnTheScreen();
  expect(screen.queryByText('Older')).toBeNull();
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
