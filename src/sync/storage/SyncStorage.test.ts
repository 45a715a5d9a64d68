import { createFakePlatform } from '../../../testing/fakePlatform';
import { buildAccount, buildContact, buildNote, USER_ID } from '../../../testing/records';
import { advanceTime, getNoteTexts, startSyncSession } from '../../../testing/syncSession';
import { getStore, launchController } from '../../../testing/testSession';
import { buildCreateNoteWrite } from '../../../testing/writes';
import { enqueueWrite, saveDraft, selectDraft, selectPendingCount, selectRecords } from '..';
import { pullChanges } from '../pullChanges';
import { migrateStorage } from './migrations';

jest.useFakeTimers();

const STORAGE_NAME = `user-${USER_ID}`;

const enqueueNote = (text: string) => enqueueWrite(buildCreateNoteWrite(buildNote({ text })));

async function startOfflineWithPendingNote() {
  const session = await startSyncSession();
  session.setOnline(false);
  await session.store.dispatch(enqueueNote('pending'));
  return { ...session, storage: session.platform.openStorage(STORAGE_NAME) };
}

describe('a restart', () => {
  test('keeps 3,000 accounts and 500 writes, in values under 1 MB', async () => {
    const accounts = Array.from({ length: 3000 }, () => buildAccount());
    const contacts = [...accounts, ...accounts].map(({ id }) => buildContact({ accountId: id }));
    const session = await startSyncSession({ records: { accounts, contacts } });
    session.setOnline(false);
    for (let index = 0; index < 500; index++) {
      await session.store.dispatch(enqueueNote(`note ${index}`));
    }

    const { store } = await session.restartApp();

    expect(selectRecords(store.getState(), 'accounts')).toEqual(accounts);
    expect(getNoteTexts(store)).toEqual(getNoteTexts(session.store));
    expect(selectPendingCount(store.getState())).toBe(500);
    const values = [...session.platform.openStorage(STORAGE_NAME).values.values()];
    expect(Math.max(...values.map(value => Buffer.byteLength(value)))).toBeLessThan(1e6);
  }, 30_000);

  test('keeps a draft that was changed just before it', async () => {
    const session = await startSyncSession();
    session.store.dispatch(saveDraft('note/1', { text: 'Half a sentence' }));
    await advanceTime(1000);

    const { store } = await session.restartApp();

    expect(selectDraft(store.getState(), 'note/1')).toEqual({ text: 'Half a sentence' });
  });

  test('restores a replica that many small pulls have compacted', async () => {
    const { api, platform, ...session } = await startSyncSession();
    for (let index = 0; index < 100; index++) {
      api.feed.putRecords({ notes: [buildNote()] });
      await session.store.dispatch(pullChanges());
    }
    session.setOnline(false);

    const { store } = await session.restartApp();

    expect(getNoteTexts(store)).toHaveLength(100);
    expect(platform.openStorage(STORAGE_NAME).values.size).toBeLessThan(70);
  });

  test('rebuilds a replica whose segment is missing, and keeps the queue', async () => {
    const { api, storage, restartApp, setOnline } = await startOfflineWithPendingNote();
    api.on('POST /notes', () => ({ status: 503 }));
    await storage.removeItem('replica/0');

    const { store } = await restartApp();
    setOnline(true);
    await advanceTime();

    expect(selectRecords(store.getState(), 'markets')).toHaveLength(1);
    expect(getNoteTexts(store)).toEqual(['pending']);
  });
});

describe('a storage fault', () => {
  test('in a read stops the launch, and a retry finds the queue intact', async () => {
    const { api, platform, storage, stop } = await startOfflineWithPendingNote();
    stop();
    jest.spyOn(storage, 'getMany').mockRejectedValueOnce(new Error('disk I/O error'));

    const { controller } = await launchController(api, platform);
    expect(controller.getState().status).toBe('storageError');
    await controller.restore();

    expect(getNoteTexts(getStore(controller))).toEqual(['pending']);
  });

  test('that delays each read by 10 s loses nothing', async () => {
    const { api, platform, storage, stop } = await startOfflineWithPendingNote();
    stop();
    storage.getItem = key =>
      new Promise(resolve => setTimeout(() => resolve(storage.values.get(key) ?? null), 10_000));

    const launch = launchController(api, platform);
    await advanceTime(120_000);

    expect(getNoteTexts(getStore((await launch).controller))).toEqual(['pending']);
  });

  test('in a write rejects the save and withdraws the record', async () => {
    const { store, storage } = await startOfflineWithPendingNote();
    jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('disk full'));

    await expect(store.dispatch(enqueueNote('unsaved'))).rejects.toMatchObject({
      apiError: { code: 'storage_error' },
    });
    expect(getNoteTexts(store)).toEqual(['pending']);
  });
});

describe('two tabs', () => {
  async function openOfflineTabs() {
    const session = await startSyncSession({ platform: createFakePlatform('web') });
    const otherTab = await session.openTab();
    session.setOnline(false);
    await Promise.all([
      session.store.dispatch(enqueueNote('first tab')),
      otherTab.store.dispatch(enqueueNote('second tab')),
    ]);
    await advanceTime();
    return { session, otherTab };
  }

  test("show each other's pending writes", async () => {
    const { session, otherTab } = await openOfflineTabs();

    expect(getNoteTexts(session.store)).toEqual(['first tab', 'second tab']);
    expect(getNoteTexts(otherTab.store)).toEqual(['first tab', 'second tab']);
  });

  test('send each write once', async () => {
    const { session } = await openOfflineTabs();
    session.api.requests.length = 0;

    session.setOnline(true);
    await advanceTime();

    expect(session.api.getRequests('POST /notes')).toHaveLength(2);
  });
});

describe('migrateStorage', () => {
  test('runs only the migrations after the stored version', async () => {
    const storage = createFakePlatform().openStorage('test');
    const migrations = [jest.fn(), jest.fn()];
    await migrateStorage(storage, migrations.slice(0, 1));

    await migrateStorage(storage, migrations);

    expect(migrations.map(migration => migration.mock.calls.length)).toEqual([0, 1]);
  });

  test('refuses the storage of a newer app', async () => {
    const storage = createFakePlatform().openStorage('test');
    await migrateStorage(storage, [jest.fn()]);

    await expect(migrateStorage(storage, [])).rejects.toThrow('newer');
  });
});
