import type { KeyValueStorage, Platform, Unsubscribe } from '../../platform';

const LAST_INPUT_KEY = 'last-input-at';
const SHARE_INTERVAL_MS = 5_000;
/** A clock that moved back by more than this cannot tell how long the user was away. */
const CLOCK_TOLERANCE_MS = 60_000;

/** Measures wall-clock time since the last input in any tab, across restarts. */
export class IdleClock {
  private readonly storage: KeyValueStorage;
  private lastInputAt = 0;
  private lastSharedAt = 0;

  constructor(private readonly platform: Platform) {
    this.storage = platform.openStorage('session');
  }

  async load(): Promise<void> {
    const storedInputAt = Number(await this.storage.getItem(LAST_INPUT_KEY));
    this.lastInputAt = Math.max(this.lastInputAt, storedInputAt);
  }

  subscribeToOtherTabs(): Unsubscribe {
    return this.platform.tabs.subscribe(LAST_INPUT_KEY, message => {
      this.lastInputAt = Number(message);
    });
  }

  getIdleMs(): number {
    const idleMs = Date.now() - this.lastInputAt;
    return idleMs < -CLOCK_TOLERANCE_MS ? Infinity : idleMs;
  }

  async recordInput(): Promise<void> {
    this.lastInputAt = Date.now();
    if (Math.abs(this.lastInputAt - this.lastSharedAt) >= SHARE_INTERVAL_MS) {
      this.lastSharedAt = this.lastInputAt;
      this.platform.tabs.broadcast(LAST_INPUT_KEY, String(this.lastInputAt));
      await this.storage.setItem(LAST_INPUT_KEY, String(this.lastInputAt));
    }
  }
}
