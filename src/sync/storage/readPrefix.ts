import type { KeyValueStorage } from '../../platform';

/** Reads every JSON value whose key starts with `prefix`. The result's keys omit the prefix. */
export async function readPrefix<Value>(
  storage: KeyValueStorage,
  prefix: string,
): Promise<Record<string, Value>> {
  const keys = (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
  const valuesByKey: Record<string, Value> = {};
  for (const [key, value] of Object.entries(await storage.getMany(keys))) {
    if (value !== null) {
      valuesByKey[key.slice(prefix.length)] = JSON.parse(value);
    }
  }
  return valuesByKey;
}
