import { ApiRequestError } from '../services/apiError';
import { syncActions } from './syncSlice';
import type { SyncThunk } from './syncThunk';
import type { QueuedWrite, Write } from './writes';

/** Sorts a write after every stored one until the commit assigns its sequence number. */
const UNSAVED_SEQUENCE = Number.MAX_SAFE_INTEGER;

/**
 * Shows `write` at once, stores it, and sends it in order. Resolves when it is stored, not when it
 * is sent. If storage fails, it is withdrawn and the promise rejects with code `storage_error`.
 */
export function enqueueWrite({ changes = [], subject = changes[0], ...request }: Write): SyncThunk {
  return async (dispatch, getState, { syncStorage, platform }) => {
    const write: QueuedWrite = {
      id: platform.random.createUuid(),
      sequence: UNSAVED_SEQUENCE,
      createdAt: new Date().toISOString(),
      status: 'saving',
      request,
      subject: { collection: subject.collection, id: subject.id },
      changes,
      serverErrorCount: 0,
    };
    dispatch(syncActions.writeCreated(write));
    try {
      await syncStorage.commit({ dispatch, getState }, ({ writes }) => {
        const lastStoredWrite = writes.filter(({ status }) => status !== 'saving').pop();
        const sequence = (lastStoredWrite?.sequence ?? 0) + 1;
        return { savedWrites: [{ ...write, sequence, status: 'pending' }] };
      });
    } catch (error) {
      dispatch(syncActions.writeSaveFailed(write.id));
      throw new ApiRequestError({ status: null, code: 'storage_error', message: String(error) });
    }
  };
}
