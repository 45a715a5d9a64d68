import { NETWORK_ERROR } from '../../dev/standIns/api/messages';
import { buildAccount, buildNote } from '../../testing/records';
import {
  advanceTime,
  getNoteTexts,
  RETRY_WINDOW_MS,
  startSyncSession,
} from '../../testing/syncSession';
import { buildCreateNoteWrite } from '../../testing/writes';
import { buildUpdateNoteWrite } from '../features/notes/notes';
import { enqueueWrite, selectPendingCount, selectRecords } from '.';
import { pullChanges } from './pullChanges';

jest.useFakeTimers();

const buildNotes = (...texts: string[]) => texts.map(text => buildNote({ text }));

test('a pull follows every page', async () => {
  const { api, store } = await startSyncSession();
  api.feed.maxPageSize = 2;
  api.feed.putRecords({ notes: buildNotes('a', 'b', 'c', 'd', 'e') });

  await store.dispatch(pullChanges());

  expect(getNoteTexts(store)).toEqual(['a', 'b', 'c', 'd', 'e']);
});

test('a failed later page does not fetch the earlier pages again', async () => {
  const { api, store } = await startSyncSession();
  api.feed.maxPageSize = 1;
  api.feed.putRecords({ notes: buildNotes('a', 'b') });
  const cursors: unknown[] = [];
  api.interceptor = async (request, handle) =>
    cursors.push(request.params.cursor) === 2 ? NETWORK_ERROR : handle();

  store.dispatch(pullChanges());
  await advanceTime(RETRY_WINDOW_MS);

  expect(cursors[2]).toBe(cursors[1]);
  expect(getNoteTexts(store)).toEqual(['a', 'b']);
});

test('a pull applies deletions', async () => {
  const notes = buildNotes('deleted', 'kept');
  const { api, store } = await startSyncSession({ records: { notes } });
  api.feed.deleteRecord('notes', notes[0].id);

  await store.dispatch(pullChanges());

  expect(getNoteTexts(store)).toEqual(['kept']);
});

test('a scope change rebuilds the replica and keeps the queue', async () => {
  const notes = buildNotes('out of scope', 'kept');
  const { api, store } = await startSyncSession({ records: { notes } });
  api.on('POST /notes', () => ({ status: 503 }));
  await store.dispatch(enqueueWrite(buildCreateNoteWrite(buildNote({ text: 'pending' }))));
  api.feed.removeFromScope(notes[0].id);

  await store.dispatch(pullChanges());

  expect(getNoteTexts(store)).toEqual(['kept', 'pending']);
  expect(selectPendingCount(store.getState())).toBe(1);
});

test('a pull does not overwrite a pending edit', async () => {
  const note = buildNote();
  const { api, store } = await startSyncSession({ records: { notes: [note] } });
  api.on('PATCH /notes/:id', () => ({ status: 503 }));
  await store.dispatch(enqueueWrite(buildUpdateNoteWrite(note.id, 'mine')));
  api.feed.putRecords({ notes: [{ ...note, text: 'theirs', source: 'voice' }] });

  await store.dispatch(pullChanges());

  expect(selectRecords(store.getState(), 'notes')).toMatchObject([
    { text: 'mine', source: 'voice' },
  ]);
});

test('a pull that began before an acknowledgement keeps that write overlaid', async () => {
  const { api, store } = await startSyncSession();
  api.interceptor = async (request, handle) => {
    const reply = await handle();
    if (request.path === '/sync/changes') {
      await new Promise<void>(resolve => setTimeout(resolve, 1000));
    }
    return reply;
  };
  const stalePull = store.dispatch(pullChanges());
  await advanceTime();
  await store.dispatch(enqueueWrite(buildCreateNoteWrite(buildNote({ text: 'accepted' }))));

  await advanceTime(1000);
  await stalePull;

  expect(store.getState().sync.writes).toMatchObject([{ status: 'accepted' }]);
  expect(getNoteTexts(store)).toEqual(['accepted']);
});

test('a change to one collection keeps the identity of another', async () => {
  const { api, store } = await startSyncSession({ records: { accounts: [buildAccount()] } });
  const accounts = selectRecords(store.getState(), 'accounts');

  api.feed.putRecords({ notes: buildNotes('pulled') });
  await store.dispatch(enqueueWrite(buildCreateNoteWrite(buildNote())));
  await advanceTime();

  expect(selectRecords(store.getState(), 'accounts')).toBe(accounts);
});

test('a realtime event triggers a pull', async () => {
  const { api, store } = await startSyncSession();
  api.feed.putRecords({ notes: buildNotes('from a colleague') });

  api.publishEvent({ type: 'data.changed' });
  await advanceTime();

  expect(getNoteTexts(store)).toEqual(['from a colleague']);
});

test('a change made while the socket was down arrives after it reconnects', async () => {
  const { api, store } = await startSyncSession();
  api.closeSockets(1006);
  await advanceTime();
  api.feed.putRecords({ notes: buildNotes('missed') });

  await advanceTime(RETRY_WINDOW_MS);

  expect(getNoteTexts(store)).toEqual(['missed']);
});
