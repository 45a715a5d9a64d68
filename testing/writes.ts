import type { ApiStandIn } from '../dev/standIns/api/ApiStandIn';
import { createErrorReply } from '../dev/standIns/api/messages';
import { createRecord, type RecordOf, type Write } from '../src/sync';

/** The text that the note handlers refuse with a 422. */
export const INVALID_TEXT = 'invalid';

export function buildCreateNoteWrite(note: RecordOf<'notes'>): Write {
  return {
    endpoint: 'createNote',
    args: { noteCreate: note },
    changes: [createRecord('notes', note)],
  };
}

export function buildCreateAccountWrite(account: RecordOf<'accounts'>): Write {
  return {
    endpoint: 'createAccount',
    args: { accountCreate: account },
    changes: [createRecord('accounts', account)],
  };
}

/** Makes `api` store notes and accounts. Returns the idempotency keys in the order of application. */
export function installWriteHandlers(api: ApiStandIn): string[] {
  const appliedKeys: string[] = [];
  const findNote = (path: string) =>
    api.feed.getRecords('notes').find(note => path.endsWith(note.id));
  const apply = (idempotencyKey: string | undefined, change: () => void) => {
    change();
    appliedKeys.push(String(idempotencyKey));
    return { status: 204 };
  };

  api.on('POST /accounts', ({ body, idempotencyKey }) => {
    const account = body as RecordOf<'accounts'>;
    const existing = api.feed.getRecords('accounts').find(({ name }) => name === account.name);
    return existing
      ? createErrorReply(409, 'duplicate_account', { existingId: existing.id })
      : apply(idempotencyKey, () => api.feed.putRecords({ accounts: [account] }));
  });
  api.on('POST /notes', ({ body, idempotencyKey }) =>
    body.text === INVALID_TEXT
      ? createErrorReply(422, 'validation_failed', { fields: { text: 'invalid' } })
      : apply(idempotencyKey, () => api.feed.putRecords({ notes: [body as RecordOf<'notes'>] })),
  );
  api.on('PATCH /notes/:id', ({ path, body, idempotencyKey }) => {
    const note = findNote(path);
    if (!note) {
      return createErrorReply(404, 'not_found');
    }
    return body.text === INVALID_TEXT
      ? createErrorReply(422, 'validation_failed')
      : apply(idempotencyKey, () => api.feed.putRecords({ notes: [{ ...note, ...body }] }));
  });
  api.on('DELETE /notes/:id', ({ path, idempotencyKey }) => {
    const note = findNote(path);
    return note
      ? apply(idempotencyKey, () => api.feed.deleteRecord('notes', note.id))
      : createErrorReply(404, 'not_found');
  });
  return appliedKeys;
}
