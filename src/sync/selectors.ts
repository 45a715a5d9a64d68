import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { applyChanges, type RecordChange } from './changes';
import type { Collection, RecordOf, RecordsById } from './records';
import type { SyncState } from './syncSlice';
import { findDependentWrites } from './writeOrder';
import type { QueuedWrite } from './writes';

export interface SyncRootState {
  sync: SyncState;
}

/** A rejected write and the writes that wait for it. */
export interface AttentionItem {
  write: QueuedWrite;
  dependents: QueuedWrite[];
}

const NO_RECORDS: RecordsById = {};

export const selectWrites = (state: SyncRootState) => state.sync.writes;
export const selectIsOnline = (state: SyncRootState) => state.sync.isOnline;
export const selectHasReplica = (state: SyncRootState) => state.sync.cursor !== null;

/** A rejected creation stays visible, so that work on the record can go on until it is repaired. */
function getVisibleChanges({ status, changes }: QueuedWrite): RecordChange[] {
  return status === 'rejected' ? changes.filter(change => change.type === 'create') : changes;
}

const listVisibleChanges = weakMapMemoize((writes: QueuedWrite[]) =>
  writes.flatMap(getVisibleChanges),
);

const getOverlay = weakMapMemoize((writes: QueuedWrite[], collection: Collection) =>
  listVisibleChanges(writes).filter(change => change.collection === collection),
);

// Each change is a cache key, so a write to another collection does not change the result.
const overlayRecords = weakMapMemoize((recordsById: RecordsById, ...changes: RecordChange[]) =>
  changes.length === 0 ? recordsById : applyChanges(recordsById, changes),
);

const getRecordsById = weakMapMemoize((recordsById: RecordsById, overlay: RecordChange[]) =>
  overlayRecords(recordsById, ...overlay),
);

const listRecords = weakMapMemoize((recordsById: object) => Object.values(recordsById));

/** Returns the replica's records with pending writes applied. The result is memoized. */
export function selectRecordsById<Name extends Collection>(
  { sync }: SyncRootState,
  collection: Name,
): Record<string, RecordOf<Name> | undefined> {
  const overlay = getOverlay(sync.writes, collection);
  const recordsById = getRecordsById(sync.replica[collection] ?? NO_RECORDS, overlay);
  return recordsById as Record<string, RecordOf<Name>>;
}

/** Returns the records in no particular order. The array is shared: copy it before sorting. */
export function selectRecords<Name extends Collection>(
  state: SyncRootState,
  collection: Name,
): readonly RecordOf<Name>[] {
  return listRecords(selectRecordsById(state, collection));
}

export function selectRecord<Name extends Collection>(
  state: SyncRootState,
  collection: Name,
  id: string | null | undefined,
): RecordOf<Name> | undefined {
  return id ? selectRecordsById(state, collection)[id] : undefined;
}

export const selectAttentionItems = createSelector([selectWrites], (writes): AttentionItem[] =>
  writes
    .filter(write => write.status === 'rejected')
    .map(write => ({ write, dependents: findDependentWrites(writes, write) })),
);

/** Returns the unsent writes that are not in Needs attention. */
export const selectPendingWrites = createSelector(
  [selectWrites, selectAttentionItems],
  (writes, attentionItems) => {
    const waitingWrites = new Set(attentionItems.flatMap(item => [item.write, ...item.dependents]));
    return writes.filter(write => write.status !== 'accepted' && !waitingWrites.has(write));
  },
);

/** Counts records, so that a visit's check-in and check-out count once. */
export const selectPendingCount = createSelector(
  [selectPendingWrites],
  writes => new Set(writes.map(write => write.subject.id)).size,
);

/** Returns the ids of the records that have an unsent or rejected write. */
export const selectUnsyncedIds = createSelector(
  [selectWrites],
  (writes): ReadonlySet<string> =>
    new Set(writes.filter(write => write.status !== 'accepted').map(write => write.subject.id)),
);
