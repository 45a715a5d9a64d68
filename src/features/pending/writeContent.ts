import { selectRecord, type Collection, type QueuedWrite, type SyncRootState } from '../../sync';

/** The free-text request fields that a user can correct, in display order. */
export const EDITABLE_FIELDS = [
  'name',
  'title',
  'address',
  'phone',
  'email',
  'externalId',
  'licenseNumber',
  'text',
  'note',
  'reason',
] as const;

export type EditableField = (typeof EDITABLE_FIELDS)[number];
export type EditableValues = Partial<Record<EditableField, string>>;

type Fields = Record<string, unknown>;

function isObject(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** A generated endpoint's only object-valued argument is its JSON body. */
function findBodyEntry({ request }: QueuedWrite): [string, Fields] | undefined {
  const args: Fields = 'args' in request ? request.args : {};
  return Object.entries(args).find((entry): entry is [string, Fields] => isObject(entry[1]));
}

export function getEditableValues(write: QueuedWrite): EditableValues {
  const body = findBodyEntry(write)?.[1] ?? {};
  return Object.fromEntries(
    EDITABLE_FIELDS.filter(name => typeof body[name] === 'string').map(name => [name, body[name]]),
  );
}

/** Returns `write` with `values` in both its request body and the local copy of its subject. */
export function applyEditedValues(write: QueuedWrite, values: EditableValues): QueuedWrite {
  const edited: QueuedWrite = JSON.parse(JSON.stringify(write));
  Object.assign(findBodyEntry(edited)?.[1] ?? {}, values);
  Object.assign(edited.changes.find(({ id }) => id === write.subject.id)?.fields ?? {}, values);
  return edited;
}

/** Returns the name of the account that `write` is about, if it has one. */
export function selectWriteAccountName(
  state: SyncRootState,
  write: QueuedWrite,
): string | undefined {
  const { collection, id } = write.subject;
  const fields: Fields = {
    ...selectRecord(state, collection as Collection, id),
    ...findBodyEntry(write)?.[1],
  };
  const accountId = collection === 'accounts' ? id : fields.accountId;
  return typeof accountId === 'string'
    ? selectRecord(state, 'accounts', accountId)?.name
    : undefined;
}

/** Returns the latest write of each subject, so that the list has one row per pending record. */
export function getLatestWritePerSubject(writes: QueuedWrite[]): QueuedWrite[] {
  return [...new Map(writes.map(write => [write.subject.id, write])).values()];
}
