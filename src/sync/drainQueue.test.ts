import { createErrorReply, NETWORK_ERROR } from '../../dev/standIns/api/messages';
import { buildAccount, buildNote } from '../../testing/records';
import {
  advanceTime,
  getNoteTexts,
  RETRY_WINDOW_MS,
  startSyncSession,
} from '../../testing/syncSession';
import { buildCreateAccountWrite, buildCreateNoteWrite, INVALID_TEXT } from '../../testing/writes';
import { buildDeleteNoteWrite, buildUpdateNoteWrite } from '../features/notes/notes';
import { enqueueWrite, selectAttentionItems, selectIsOnline, selectPendingCount } from '.';

jest.useFakeTimers();

const enqueueNote = (text: string) => enqueueWrite(buildCreateNoteWrite(buildNote({ text })));

test('a write is visible before it is stored', async () => {
  const { store } = await startSyncSession();

  const saving = store.dispatch(enqueueNote('first'));

  expect(getNoteTexts(store)).toEqual(['first']);
  await saving;
});

test('writes made offline are sent in order on reconnect', async () => {
  const { store, setOnline, getServerTexts } = await startSyncSession();
  setOnline(false);
  await Promise.all(['first', 'second', 'third'].map(text => store.dispatch(enqueueNote(text))));
  await advanceTime();

  setOnline(true);
  await advanceTime();

  expect(getServerTexts()).toEqual(['first', 'second', 'third']);
  expect(store.getState().sync.writes).toEqual([]);
});

test('a long drain does not pull once per write', async () => {
  const { api, store, setOnline } = await startSyncSession();
  setOnline(false);
  for (let index = 0; index < 50; index++) {
    await store.dispatch(enqueueNote(`note ${index}`));
  }
  api.interceptor = async (request, handle) => {
    await new Promise<void>(resolve => setTimeout(resolve, 10));
    if (request.method === 'POST') {
      api.publishEvent({ type: 'data.changed' });
    }
    return handle();
  };
  api.requests.length = 0;

  setOnline(true);
  await advanceTime(RETRY_WINDOW_MS);

  expect(store.getState().sync.writes).toEqual([]);
  expect(api.getRequests('GET /sync/changes').length).toBeLessThan(10);
});

test('two writes to one record count as one pending change', async () => {
  const { store, setOnline } = await startSyncSession();
  const note = buildNote();
  setOnline(false);

  await store.dispatch(enqueueWrite(buildCreateNoteWrite(note)));
  await store.dispatch(enqueueWrite(buildUpdateNoteWrite(note.id, 'edited')));

  expect(selectPendingCount(store.getState())).toBe(1);
});

test('a write that syncs two days later carries its capture time', async () => {
  const { api, store, setOnline } = await startSyncSession();
  const note = buildNote({ createdAt: new Date().toISOString() });
  setOnline(false);
  await store.dispatch(enqueueWrite(buildCreateNoteWrite(note)));

  jest.setSystemTime(Date.now() + 2 * 24 * 60 * 60 * 1000);
  setOnline(true);
  await advanceTime(RETRY_WINDOW_MS);

  expect(api.feed.getRecords('notes')[0].createdAt).toBe(note.createdAt);
});

test('a write whose response is lost is applied once and stays visible', async () => {
  const { api, store, appliedKeys } = await startSyncSession();
  api.interceptor = async (request, handle) => {
    const reply = await handle();
    const isFirstAttempt = request.method === 'POST' && api.getRequests('POST /notes').length === 1;
    return isFirstAttempt ? NETWORK_ERROR : reply;
  };
  const noteCounts = new Set<number>();

  const saving = store.dispatch(enqueueNote('first'));
  store.subscribe(() => noteCounts.add(getNoteTexts(store).length));
  await saving;
  await advanceTime(RETRY_WINDOW_MS);

  expect(api.getRequests('POST /notes')).toHaveLength(2);
  expect(appliedKeys).toHaveLength(1);
  expect([...noteCounts]).toEqual([1]);
});

test.each([408, 429, 502, 503])('a %i keeps the write and holds back later ones', async status => {
  const { api, store, getServerTexts } = await startSyncSession();
  api.interceptor = async (request, handle) =>
    request.body?.text === 'first' ? createErrorReply(status, 'error') : handle();

  await store.dispatch(enqueueNote('first'));
  await store.dispatch(enqueueNote('second'));
  await advanceTime(10 * RETRY_WINDOW_MS);

  expect(getServerTexts()).toEqual([]);
  expect(selectPendingCount(store.getState())).toBe(2);
});

test("a captive portal's page does not count as an acknowledgement", async () => {
  const { api, store } = await startSyncSession();
  api.interceptor = async () => ({ headers: { 'content-type': 'text/html' }, body: '<html>' });

  await store.dispatch(enqueueNote('first'));
  await advanceTime();

  expect(selectPendingCount(store.getState())).toBe(1);
});

test('retries back off', async () => {
  const { api, store } = await startSyncSession();
  api.on('POST /notes', () => createErrorReply(503, 'unavailable'));

  await store.dispatch(enqueueNote('first'));
  await advanceTime(60_000);

  // Delays of 1, 2, 4, 8, 16 and then 30 s, each shortened by at most half.
  expect(api.getRequests('POST /notes').length).toBeGreaterThanOrEqual(6);
  expect(api.getRequests('POST /notes').length).toBeLessThanOrEqual(8);
});

test('an unrelated write passes one that got five 500 responses', async () => {
  const { api, store } = await startSyncSession();
  api.interceptor = async (request, handle) =>
    request.body?.text === 'first' ? createErrorReply(500, 'internal_error') : handle();

  await store.dispatch(enqueueNote('first'));
  await store.dispatch(enqueueNote('second'));
  await advanceTime(RETRY_WINDOW_MS);

  const sentTexts = api.getRequests('POST /notes').map(request => request.body.text);
  expect(sentTexts.indexOf('second')).toBe(5);
  expect(selectPendingCount(store.getState())).toBe(1);
});

test('a rejected write waits for repair while unrelated writes sync', async () => {
  const { store, getServerTexts } = await startSyncSession();

  await store.dispatch(enqueueNote(INVALID_TEXT));
  await store.dispatch(enqueueNote('second'));
  await advanceTime();

  expect(getServerTexts()).toEqual(['second']);
  expect(selectAttentionItems(store.getState())).toMatchObject([
    { write: { error: { code: 'validation_failed' } }, dependents: [] },
  ]);
});

test('a write that names a rejected record waits with it', async () => {
  const { api, store } = await startSyncSession({ records: { accounts: [buildAccount()] } });
  const duplicate = buildAccount();

  await store.dispatch(enqueueWrite(buildCreateAccountWrite(duplicate)));
  await store.dispatch(enqueueWrite(buildCreateNoteWrite(buildNote({ accountId: duplicate.id }))));
  await advanceTime(RETRY_WINDOW_MS);

  expect(api.getRequests('POST /notes')).toEqual([]);
  expect(selectAttentionItems(store.getState())[0].dependents).toHaveLength(1);
});

test('a rejected edit is no longer shown', async () => {
  const note = buildNote({ text: 'original' });
  const { store } = await startSyncSession({ records: { notes: [note] } });

  await store.dispatch(enqueueWrite(buildUpdateNoteWrite(note.id, INVALID_TEXT)));
  await advanceTime();

  expect(getNoteTexts(store)).toEqual(['original']);
});

test('deleting a record that is already gone needs no attention', async () => {
  const { store } = await startSyncSession();

  await store.dispatch(enqueueWrite(buildDeleteNoteWrite(buildNote().id)));
  await advanceTime();

  expect(store.getState().sync.writes).toEqual([]);
});

test('writes drain while the connectivity flag wrongly says offline', async () => {
  const { platform, store, getServerTexts } = await startSyncSession();
  platform.setConnected(false);

  await store.dispatch(enqueueNote('first'));
  await advanceTime();

  expect(getServerTexts()).toEqual(['first']);
  expect(selectIsOnline(store.getState())).toBe(true);
});

test('writes queue and later drain while the connectivity flag wrongly says online', async () => {
  const { api, store, getServerTexts } = await startSyncSession();
  api.isReachable = false;
  await store.dispatch(enqueueNote('first'));
  await advanceTime();
  expect(selectIsOnline(store.getState())).toBe(false);

  api.isReachable = true;
  await advanceTime(RETRY_WINDOW_MS);

  expect(getServerTexts()).toEqual(['first']);
});
