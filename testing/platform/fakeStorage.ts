import type { KeyValueStorage, Tabs } from '../../src/platform';
import { createInProcessLocks } from '../../src/platform/inProcessLocks';

const ANDROID_MAX_VALUE_LENGTH = 2 * 1024 * 1024;

export interface FakeStorage extends KeyValueStorage {
  values: Map<string, string>;
}

/** An in-memory database that rejects the values that Android cannot read. */
export function createFakeStorage(): FakeStorage {
  const values = new Map<string, string>();

  async function setMany(entries: Record<string, string>) {
    for (const [key, value] of Object.entries(entries)) {
      if (value.length > ANDROID_MAX_VALUE_LENGTH) {
        throw new Error(`Value of ${key} exceeds ${ANDROID_MAX_VALUE_LENGTH} characters`);
      }
    }
    Object.entries(entries).forEach(([key, value]) => values.set(key, value));
  }

  async function removeMany(keys: string[]) {
    keys.forEach(key => values.delete(key));
  }

  return {
    values,
    getItem: async key => values.get(key) ?? null,
    setItem: (key, value) => setMany({ [key]: value }),
    removeItem: key => removeMany([key]),
    getMany: async keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setMany,
    removeMany,
    getAllKeys: async () => [...values.keys()],
  };
}

interface Subscription {
  tab: Tabs;
  channelName: string;
  listener(message: string): void;
}

/** Returns a function that opens a tab. Its tabs share locks and receive each other's broadcasts. */
export function createFakeTabGroup(): () => Tabs {
  const runExclusive = createInProcessLocks();
  const subscriptions = new Set<Subscription>();

  return function openTab() {
    const tab: Tabs = {
      runExclusive,
      broadcast(channelName, message) {
        [...subscriptions]
          .filter(entry => entry.tab !== tab && entry.channelName === channelName)
          .forEach(entry => entry.listener(message));
      },
      subscribe(channelName, listener) {
        const subscription = { tab, channelName, listener };
        subscriptions.add(subscription);
        return () => subscriptions.delete(subscription);
      },
    };
    return tab;
  };
}
