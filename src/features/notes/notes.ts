import type { AppThunk } from '../../store';
import {
  createRecord,
  deleteRecord,
  enqueueWrite,
  saveDraft,
  selectDraft,
  updateRecord,
  type RecordOf,
  type Write,
} from '../../sync';
import { selectCurrentUser } from '../auth/identitySlice';

export type Note = RecordOf<'notes'>;
export type NoteDraft = Pick<Note, 'text' | 'source'>;
/** What a note is about: an account, and the visit if it is written during one. */
export type NoteTarget = Pick<Note, 'accountId' | 'visitId'>;

export const MAX_NOTE_LENGTH = 10_000;

export function getNoteDraftKey({ accountId, visitId }: NoteTarget): string {
  return visitId ? `note/visit/${visitId}` : `note/account/${accountId}`;
}

/** Adds a dictated utterance after the draft's current text. */
export function appendDictation(target: NoteTarget, utterance: string): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const key = getNoteDraftKey(target);
    const currentText = selectDraft<NoteDraft>(getState(), key)?.text.trimEnd();
    const text = (currentText ? `${currentText} ${utterance}` : utterance).slice(
      0,
      MAX_NOTE_LENGTH,
    );
    return dispatch(saveDraft(key, { text, source: 'voice' } satisfies NoteDraft));
  };
}

/** Enqueues the target's draft as a note, unless it is blank. A failure leaves the draft intact. */
export function submitNoteDraft(target: NoteTarget): AppThunk<Promise<void>> {
  return async (dispatch, getState, { platform }) => {
    const key = getNoteDraftKey(target);
    const draft = selectDraft<NoteDraft>(getState(), key);
    if (draft?.text.trim()) {
      const noteCreate = {
        id: platform.random.createUuid(),
        ...target,
        text: draft.text.trim(),
        source: draft.source,
        createdAt: new Date().toISOString(),
      };
      const note = { ...noteCreate, userId: selectCurrentUser(getState()).id };
      await dispatch(
        enqueueWrite({
          endpoint: 'createNote',
          args: { noteCreate },
          changes: [createRecord('notes', note)],
        }),
      );
    }
    await dispatch(saveDraft(key, undefined));
  };
}

export function buildUpdateNoteWrite(noteId: string, text: string): Write {
  return {
    endpoint: 'updateNote',
    args: { noteId, noteUpdate: { text } },
    changes: [updateRecord('notes', noteId, { text })],
  };
}

export function buildDeleteNoteWrite(noteId: string): Write {
  return { endpoint: 'deleteNote', args: { noteId }, changes: [deleteRecord('notes', noteId)] };
}
