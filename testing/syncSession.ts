import { selectRecords, type SyncRootState } from '../src/sync';
import { getStore, launchController, startTestSession, type TestSetup } from './testSession';
import { installWriteHandlers } from './writes';

/** Longer than the longest backoff delay. */
export const RETRY_WINDOW_MS = 31_000;

/** Runs every pending promise, and the fake timers that are due within `durationMs`. */
export function advanceTime(durationMs = 0): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export function getNoteTexts(store: { getState(): SyncRootState }): string[] {
  return selectRecords(store.getState(), 'notes').map(note => note.text);
}

/** Starts a session whose server stores notes and accounts. It requires fake timers. */
export async function startSyncSession(setup?: TestSetup) {
  const session = await startTestSession(setup);
  const appliedKeys = installWriteHandlers(session.api);
  await advanceTime();

  /** Launches another instance of the app on the same device storage. */
  async function launchInstance(tabs = session.platform.tabs) {
    const instance = await launchController(session.api, { ...session.platform, tabs });
    await advanceTime();
    return { ...instance, store: getStore(instance.controller) };
  }

  return {
    ...session,
    appliedKeys,
    getServerTexts: () => session.api.feed.getRecords('notes').map(note => note.text),
    openTab: () => launchInstance(session.platform.openTab()),
    restartApp() {
      session.stop();
      return launchInstance();
    },
  };
}
