import type { KeyValueStorage } from '../../platform';
import { applyEntries, getReplicaEntries, type Replica, type ReplicaEntry } from '../records';
import type { ReplicaUpdate } from '../syncSlice';

const SEGMENT_PREFIX = 'replica/';
/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so a segment stays under 1 MB. */
const MAX_SEGMENT_LENGTH = 300_000;
const MAX_APPENDED_SEGMENTS = 64;

/**
 * Locates the replica: a snapshot in the segments from `start` to `snapshotEnd`, followed by the
 * pulls since, up to `end`. Both ends are exclusive.
 */
export interface ReplicaIndex {
  start: number;
  snapshotEnd: number;
  end: number;
  cursor: string;
  pulledAt: string;
}

function getSegmentKeys(start: number, end: number): string[] {
  return Array.from({ length: end - start }, (_, offset) => `${SEGMENT_PREFIX}${start + offset}`);
}

function serializeSegments(entries: ReplicaEntry[]): string[] {
  const segments: string[][] = [];
  let length = Infinity;
  for (const entry of entries) {
    const serializedEntry = JSON.stringify(entry);
    length += serializedEntry.length + 1;
    if (length > MAX_SEGMENT_LENGTH) {
      segments.push([]);
      length = serializedEntry.length;
    }
    segments[segments.length - 1].push(serializedEntry);
  }
  return segments.map(segment => `[${segment.join(',')}]`);
}

/** Reads what `index` adds to `loadedIndex`. Returns null if a segment is missing. */
export async function readReplicaUpdate(
  storage: KeyValueStorage,
  index: ReplicaIndex,
  loadedIndex: ReplicaIndex | null,
): Promise<ReplicaUpdate | null> {
  const isReset = loadedIndex === null || loadedIndex.start !== index.start;
  const keys = getSegmentKeys(isReset ? index.start : loadedIndex.end, index.end);
  const segments = await Promise.all(keys.map(key => storage.getItem(key)));
  if (!segments.every(segment => segment !== null)) {
    return null;
  }
  const entries = segments.flatMap((segment): ReplicaEntry[] => JSON.parse(segment));
  return { isReset, entries, cursor: index.cursor, pulledAt: index.pulledAt };
}

/**
 * Writes `update` after the segments of `index`, as a new snapshot if the log has grown long.
 * Readers see nothing of it until the caller stores the returned index.
 */
export async function writeReplicaUpdate(
  storage: KeyValueStorage,
  index: ReplicaIndex | null,
  replica: Replica,
  update: ReplicaUpdate,
): Promise<ReplicaIndex> {
  const canAppend =
    index !== null && !update.isReset && index.end - index.snapshotEnd < MAX_APPENDED_SEGMENTS;
  const entries =
    canAppend || update.isReset
      ? update.entries
      : getReplicaEntries(applyEntries(replica, update.entries));

  const segments = serializeSegments(entries);
  const start = index?.end ?? 0;
  const end = start + segments.length;
  for (const [offset, key] of getSegmentKeys(start, end).entries()) {
    await storage.setItem(key, segments[offset]);
  }
  const position = { end, cursor: update.cursor, pulledAt: update.pulledAt };
  return canAppend ? { ...index, ...position } : { start, snapshotEnd: end, ...position };
}

export async function removeUnusedSegments(
  storage: KeyValueStorage,
  index: ReplicaIndex,
): Promise<void> {
  const usedKeys = new Set(getSegmentKeys(index.start, index.end));
  const keys = await storage.getAllKeys();
  await storage.removeMany(
    keys.filter(key => key.startsWith(SEGMENT_PREFIX) && !usedKeys.has(key)),
  );
}
