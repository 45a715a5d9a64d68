import type { KeyValueStorage } from '../../platform';

const VERSION_KEY = 'version';

export type StorageMigration = (storage: KeyValueStorage) => Promise<void>;

/**
 * Element `n` converts a user's storage from version `n + 1` to `n + 2`. Append one when a stored
 * shape changes, or when an endpoint that can be in the queue is renamed.
 */
const MIGRATIONS: StorageMigration[] = [];

export async function migrateStorage(
  storage: KeyValueStorage,
  migrations: StorageMigration[] = MIGRATIONS,
): Promise<void> {
  const currentVersion = migrations.length + 1;
  const storedVersion = await storage.getItem(VERSION_KEY);
  if (storedVersion === null) {
    await storage.setItem(VERSION_KEY, String(currentVersion));
    return;
  }
  if (Number(storedVersion) > currentVersion) {
    throw new Error(`Storage version ${storedVersion} is newer than version ${currentVersion}`);
  }
  for (let version = Number(storedVersion); version < currentVersion; version++) {
    await migrations[version - 1](storage);
    await storage.setItem(VERSION_KEY, String(version + 1));
  }
}
