import type { ListChangesApiResponse } from '../services/generatedApi';

export type FeedPage = ListChangesApiResponse;

type FeedRecords = Required<FeedPage['records']>;

/** The name of a replicated collection. The server's feed schema defines the set. */
export type Collection = keyof FeedRecords;

export type RecordOf<Name extends Collection> = FeedRecords[Name][number];

export interface AnyRecord {
  id: string;
}

export type RecordsById = Record<string, AnyRecord>;

export type Replica = Record<string, RecordsById | undefined>;

/** One step in the replica's history. A null `record` is a deletion. */
export type ReplicaEntry = [collection: string, id: string, record: AnyRecord | null];

export function getPageEntries(page: FeedPage): ReplicaEntry[] {
  // A record that left the scope and came back is in both lists, so deletions go first.
  const deletions = page.deletions.map(({ collection, id }): ReplicaEntry => [
    collection,
    id,
    null,
  ]);
  const upserts = Object.entries<AnyRecord[]>(page.records).flatMap(([collection, records]) =>
    records.map((record): ReplicaEntry => [collection, record.id, record]),
  );
  return [...deletions, ...upserts];
}

export function getReplicaEntries(replica: Replica): ReplicaEntry[] {
  return Object.entries(replica).flatMap(([collection, recordsById = {}]) =>
    Object.values(recordsById).map((record): ReplicaEntry => [collection, record.id, record]),
  );
}

/** Returns `replica` with `entries` applied. A collection without an entry keeps its identity. */
export function applyEntries(replica: Replica, entries: ReplicaEntry[]): Replica {
  const changedCollections: Record<string, RecordsById> = {};
  for (const [collection, id, record] of entries) {
    const recordsById = (changedCollections[collection] ??= { ...replica[collection] });
    if (record === null) {
      delete recordsById[id];
    } else {
      recordsById[id] = record;
    }
  }
  return { ...replica, ...changedCollections };
}
