import { SCREENS } from '../src/navigation/screenComponents';

/** With an empty cache, loading the screens includes transforming them. */
const LOAD_TIMEOUT_MS = 120_000;

/** Loads every lazy screen before a file's first test, so that no query waits for one. */
export function loadScreensBeforeAll(): void {
  beforeAll(
    () => Promise.all(SCREENS.map(({ component }) => component.preload?.())),
    LOAD_TIMEOUT_MS,
  );
}
