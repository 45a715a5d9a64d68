import { isRejection, toApiError, type ApiError } from '../services/apiError';
import { generatedApi } from '../services/generatedApi';
import type { SyncThunk } from './syncThunk';
import { sendUpload } from './uploads';
import { findSendableWrite } from './writeOrder';
import { IDEMPOTENCY_HEADER, type Lane, type QueuedWrite } from './writes';

/** After this many 500 responses to one write, unrelated writes pass it. */
const SERVER_ERROR_LIMIT = 5;

/** What every generated mutation has in common. `enqueueWrite` has type-checked the arguments. */
interface Mutation {
  initiate(args: object, options: { track: false }): SyncThunk<{ unwrap(): Promise<unknown> }>;
}

/** Resolves with the error, or with null if the server accepted the write. */
function sendWrite({ id, request }: QueuedWrite): SyncThunk<Promise<ApiError | null>> {
  return async (dispatch, _getState, services) => {
    try {
      if ('upload' in request) {
        await sendUpload(request.upload, id, services);
      } else {
        const mutation = generatedApi.endpoints[request.endpoint] as Mutation;
        const args = { ...request.args, [IDEMPOTENCY_HEADER]: id };
        await dispatch(mutation.initiate(args, { track: false })).unwrap();
      }
      return null;
    } catch (error) {
      return toApiError(error);
    }
  };
}

function updateWrite(writeId: string, fields: Partial<QueuedWrite>): SyncThunk {
  return (dispatch, getState, { syncStorage }) =>
    syncStorage.commit({ dispatch, getState }, ({ writes }) => ({
      savedWrites: writes
        .filter(({ id }) => id === writeId)
        .map(write => ({ ...write, ...fields })),
    }));
}

/** A deletion whose record is already gone has had its effect. */
function isRedundantDeletion({ changes }: QueuedWrite, error: ApiError): boolean {
  return error.status === 404 && changes[0]?.type === 'delete';
}

/**
 * Sends the writes of `lane` in order, in one tab at a time. Resolves with false if a write failed
 * temporarily, in which case the caller tries again later.
 */
export function drainQueue(lane: Lane): SyncThunk<Promise<boolean>> {
  return (dispatch, getState, { syncStorage }) =>
    syncStorage.runExclusive(lane, async () => {
      await syncStorage.reload({ dispatch, getState });
      const skippedIds = new Set<string>();
      const findNextWrite = () => findSendableWrite(getState().sync.writes, lane, skippedIds);

      for (let write = findNextWrite(); write; write = findNextWrite()) {
        const error = await dispatch(sendWrite(write));
        if (error === null || isRedundantDeletion(write, error)) {
          await dispatch(updateWrite(write.id, { status: 'accepted' }));
        } else if (isRejection(error)) {
          await dispatch(updateWrite(write.id, { status: 'rejected', error }));
        } else if (error.status === 500) {
          const serverErrorCount = write.serverErrorCount + 1;
          await dispatch(updateWrite(write.id, { serverErrorCount }));
          if (serverErrorCount < SERVER_ERROR_LIMIT) {
            return false;
          }
          skippedIds.add(write.id);
        } else {
          return false;
        }
      }
      return skippedIds.size === 0;
    });
}
