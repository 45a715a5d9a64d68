import { buildAccount, buildVisit } from '../../../testing/records';
import { startTestSession } from '../../../testing/testSession';
import { getNoonDaysAgo } from '../../../testing/visitStatus';
import type { Position } from '../../platform';
import { getBestPosition, type GeolocationApi } from '../../platform/positioning';
import { saveDraft, selectPendingCount, selectRecord, selectRecords } from '../../sync';
import { appendDictation, getNoteDraftKey, submitNoteDraft } from '../notes/notes';
import { checkIn, endVisit, selectOpenVisit } from './visits';

const DEGREES_PER_METER = 1 / 111_195;
const account = buildAccount();

afterEach(() => jest.useRealTimers());

function getPositionNorth(distanceM: number, accuracyM = 10): Position {
  return { lat: account.lat + distanceM * DEGREES_PER_METER, lng: account.lng, accuracyM };
}

describe('check-in', () => {
  async function checkInAt(position: Position | null) {
    const { store, platform } = await startTestSession({ records: { accounts: [account] } });
    platform.state.position = position;
    await store.dispatch(checkIn(account));
    return selectOpenVisit(store.getState());
  }

  test.each([
    [300, false],
    [301, true],
  ])('at %d m has flagged = %s', async (distanceM, flagged) => {
    expect(await checkInAt(getPositionNorth(distanceM))).toMatchObject({ distanceM, flagged });
  });

  test('with an approximate fix stores the fix and its accuracy', async () => {
    const position = getPositionNorth(900, 3000);

    expect(await checkInAt(position)).toMatchObject({
      checkInLat: position.lat,
      checkInAccuracyM: 3000,
    });
  });

  test('with location denied opens a visit without coordinates', async () => {
    const { store, platform } = await startTestSession({ records: { accounts: [account] } });
    platform.state.permissions.location.promptResult = 'denied';
    platform.state.position = getPositionNorth(0);

    await store.dispatch(checkIn(account));

    expect(selectOpenVisit(store.getState())).toMatchObject({
      checkInLat: null,
      distanceM: null,
      flagged: false,
    });
  });

  test('completes within 10 s when the location provider never answers', async () => {
    const { store, platform } = await startTestSession({ records: { accounts: [account] } });
    const silentProvider: GeolocationApi = { getCurrentPosition: () => {} };
    platform.location.getPosition = timeoutMs => getBestPosition(silentProvider, timeoutMs);
    jest.useFakeTimers();

    store.dispatch(checkIn(account));
    await jest.advanceTimersByTimeAsync(10_000);

    expect(selectOpenVisit(store.getState())).toMatchObject({ checkInLat: null });
  });

  test('twice at once opens one visit', async () => {
    const { store } = await startTestSession({ records: { accounts: [account] } });

    await Promise.all([store.dispatch(checkIn(account)), store.dispatch(checkIn(account))]);

    expect(selectRecords(store.getState(), 'visits')).toHaveLength(1);
  });
});

describe('ending a visit', () => {
  const visit = buildVisit({ accountId: account.id, checkInAt: getNoonDaysAgo(1) });
  const noteTarget = { accountId: account.id, visitId: visit.id };

  async function startWithOpenVisit(lastVisitAt: string | null = null) {
    const { store } = await startTestSession({
      records: { accounts: [{ ...account, lastVisitAt }], visits: [visit] },
    });
    const getLastVisitAt = () =>
      selectRecord(store.getState(), 'accounts', account.id)?.lastVisitAt;
    return { store, getLastVisitAt };
  }

  test('as completed moves the last visit to the check-in time', async () => {
    const { store, getLastVisitAt } = await startWithOpenVisit();

    await store.dispatch(endVisit(visit, 'completed'));

    expect(getLastVisitAt()).toBe(visit.checkInAt);
  });

  test('as completed never moves the last visit backward', async () => {
    const { store, getLastVisitAt } = await startWithOpenVisit(getNoonDaysAgo(0));

    await store.dispatch(endVisit(visit, 'completed'));

    expect(getLastVisitAt()).toBe(getNoonDaysAgo(0));
  });

  test('as abandoned leaves the last visit unchanged', async () => {
    const { store, getLastVisitAt } = await startWithOpenVisit();

    await store.dispatch(endVisit(visit, 'abandoned'));

    expect(getLastVisitAt()).toBeNull();
  });

  test.each(['completed', 'abandoned'] as const)('as %s saves the note draft', async status => {
    const { store } = await startWithOpenVisit();
    await store.dispatch(
      saveDraft(getNoteDraftKey(noteTarget), { text: ' Five cases. ', source: 'typed' }),
    );

    await store.dispatch(endVisit(visit, status));

    expect(selectRecords(store.getState(), 'notes')).toMatchObject([
      { ...noteTarget, text: 'Five cases.' },
    ]);
  });

  test('with a blank draft enqueues only the visit', async () => {
    const { store } = await startWithOpenVisit();
    await store.dispatch(saveDraft(getNoteDraftKey(noteTarget), { text: '  ', source: 'typed' }));

    await store.dispatch(endVisit(visit, 'completed'));

    expect(selectPendingCount(store.getState())).toBe(1);
  });
});

test('two dictated sentences both follow the typed text of a note', async () => {
  const { store } = await startTestSession({ records: { accounts: [account] } });
  const target = { accountId: account.id, visitId: null };
  await store.dispatch(saveDraft(getNoteDraftKey(target), { text: 'Met Marta.', source: 'typed' }));

  store.dispatch(appendDictation(target, 'She wants rye.'));
  store.dispatch(appendDictation(target, 'Call on Friday.'));
  await store.dispatch(submitNoteDraft(target));

  expect(selectRecords(store.getState(), 'notes')).toMatchObject([
    { text: 'Met Marta. She wants rye. Call on Friday.', source: 'voice' },
  ]);
});
