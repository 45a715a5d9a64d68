import { useMemo } from 'react';

import { selectWrites, type Collection, type RecordOf } from '../sync';
import { applyChanges } from '../sync/changes';
import { useAppSelector } from './useAppStore';

/**
 * Adds records fetched from outside the replica to `replicated`, whose versions take precedence.
 * Pending edits and deletions apply to the fetched records too.
 */
export function useMergedRecords<Name extends Collection>(
  collection: Name,
  replicated: readonly RecordOf<Name>[],
  fetched: readonly RecordOf<Name>[] = [],
): RecordOf<Name>[] {
  const writes = useAppSelector(selectWrites);
  const changes = useMemo(
    () =>
      writes
        .flatMap(write => (write.status === 'rejected' ? [] : write.changes))
        .filter(change => change.collection === collection && change.type !== 'create'),
    [collection, writes],
  );
  const recordsById = Object.fromEntries(
    [...fetched, ...replicated].map(record => [record.id, record]),
  );
  return Object.values(applyChanges(recordsById, changes)) as RecordOf<Name>[];
}
