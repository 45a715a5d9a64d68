import type { AnyRecord, Collection, RecordOf, RecordsById } from './records';

/** The local effect of a write. Screens show it until the replica holds the server's version. */
export type RecordChange = { collection: string; id: string } & (
  | { type: 'create'; fields: AnyRecord }
  | { type: 'update'; fields: object }
  | { type: 'delete'; fields?: undefined }
);

export function createRecord<Name extends Collection>(
  collection: Name,
  record: RecordOf<Name>,
): RecordChange {
  return { type: 'create', collection, id: record.id, fields: record };
}

export function updateRecord<Name extends Collection>(
  collection: Name,
  id: string,
  fields: Partial<RecordOf<Name>>,
): RecordChange {
  const definedFields = Object.entries(fields).filter(([, value]) => value !== undefined);
  return { type: 'update', collection, id, fields: Object.fromEntries(definedFields) };
}

export function deleteRecord(collection: Collection, id: string): RecordChange {
  return { type: 'delete', collection, id };
}

export function applyChanges(recordsById: RecordsById, changes: RecordChange[]): RecordsById {
  const result = { ...recordsById };
  for (const change of changes) {
    const record: AnyRecord | undefined = result[change.id];
    if (change.type === 'create') {
      // A pull can deliver the record before the write's response does.
      result[change.id] = record ?? change.fields;
    } else if (change.type === 'delete') {
      delete result[change.id];
    } else if (record) {
      result[change.id] = { ...record, ...change.fields };
    }
  }
  return result;
}
