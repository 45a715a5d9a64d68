import type { KeyValueStorage, Platform, Unsubscribe } from '../../platform';
import type { Identity } from './identitySlice';

const SESSION_KEY = 'session';

export interface SessionFlags {
  /** The lock screen covers the app. */
  isLocked: boolean;
  /** The server has ended the session, so nothing syncs until the next online sign-in. */
  isExpired: boolean;
}

export interface StoredSession extends SessionFlags {
  identity: Identity;
}

/** Who is signed in on this device. It holds no secret, and all tabs share it. */
export class SessionStorage {
  private readonly storage: KeyValueStorage;

  constructor(private readonly platform: Platform) {
    this.storage = platform.openStorage('session');
  }

  read(): Promise<StoredSession | null> {
    return this.platform.tabs.runExclusive(SESSION_KEY, () => this.readUnlocked());
  }

  update(getSession: (current: StoredSession | null) => StoredSession | null): Promise<void> {
    return this.platform.tabs.runExclusive(SESSION_KEY, async () => {
      const session = getSession(await this.readUnlocked());
      await this.storage.setItem(SESSION_KEY, JSON.stringify(session));
      this.platform.tabs.broadcast(SESSION_KEY, 'updated');
    });
  }

  subscribeToOtherTabs(listener: () => void): Unsubscribe {
    return this.platform.tabs.subscribe(SESSION_KEY, listener);
  }

  private async readUnlocked(): Promise<StoredSession | null> {
    return JSON.parse((await this.storage.getItem(SESSION_KEY)) ?? 'null');
  }
}
