import type { Collection, RecordOf } from '../../../src/sync';
import {
  applyEntries,
  type AnyRecord,
  type Replica,
  type ReplicaEntry,
} from '../../../src/sync/records';

export type SeedRecords = { [Name in Collection]?: RecordOf<Name>[] };

/** A change feed over an in-memory log. A cursor is an epoch and a position in the log. */
export class FeedStandIn {
  maxPageSize = Infinity;
  private log: ReplicaEntry[] = [];
  private epoch = 0;

  putRecords(recordsByCollection: SeedRecords): void {
    for (const [collection, records] of Object.entries<AnyRecord[]>(recordsByCollection)) {
      records.forEach(record => this.log.push([collection, record.id, record]));
    }
  }

  deleteRecord(collection: Collection, id: string): void {
    this.log.push([collection, id, null]);
  }

  /** Drops a record without a deletion and invalidates every cursor, as a scope change does. */
  removeFromScope(id: string): void {
    this.log = this.log.filter(([, entryId]) => entryId !== id);
    this.epoch += 1;
  }

  getRecords<Name extends Collection>(collection: Name): RecordOf<Name>[] {
    return Object.values(applyEntries({}, this.log)[collection] ?? {}) as RecordOf<Name>[];
  }

  getPage({ cursor, limit }: Record<string, unknown>) {
    const [epoch, position] = String(cursor).split(':').map(Number);
    const reset = epoch !== this.epoch;
    const start = reset ? 0 : position;
    const end = Math.min(this.log.length, start + Math.min(Number(limit), this.maxPageSize));
    const entries = this.log.slice(start, end);
    const records: Replica = applyEntries({}, entries);
    return {
      records: Object.fromEntries(
        Object.entries(records).map(([collection, byId = {}]) => [collection, Object.values(byId)]),
      ),
      deletions: entries
        .filter(([, , record]) => record === null)
        .map(([collection, id]) => ({ collection, id })),
      nextCursor: `${this.epoch}:${end}`,
      hasMore: end < this.log.length,
      reset,
      remainingCount: reset ? this.log.length - end : null,
    };
  }
}
