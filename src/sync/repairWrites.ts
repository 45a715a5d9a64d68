import { saveDraft } from './drafts';
import { removeUploadFiles } from './removeUploadFiles';
import type { SyncThunk } from './syncThunk';
import { findDependentWrites, findOrphanedWrites } from './writeOrder';
import type { QueuedWrite } from './writes';

function findRejectedWrite(writes: QueuedWrite[], writeId: string): QueuedWrite | undefined {
  return writes.find(write => write.id === writeId && write.status === 'rejected');
}

/** Returns a rejected write to its position in the queue, after applying `edit` to it. */
export function retryWrite(writeId: string, edit = (write: QueuedWrite) => write): SyncThunk {
  return (dispatch, getState, { syncStorage }) =>
    syncStorage.commit({ dispatch, getState }, ({ writes }) => {
      const write = findRejectedWrite(writes, writeId);
      return write
        ? { savedWrites: [{ ...edit(write), status: 'pending', error: undefined }] }
        : {};
    });
}

/** Removes the writes that `selectRemoved` picks from the stored queue, and their files. */
function removeWrites(selectRemoved: (writes: QueuedWrite[]) => QueuedWrite[]): SyncThunk {
  return async (dispatch, getState, { syncStorage, platform }) => {
    let removedWrites: QueuedWrite[] = [];
    await syncStorage.commit({ dispatch, getState }, ({ writes }) => {
      removedWrites = selectRemoved(writes);
      return { removedWriteIds: removedWrites.map(({ id }) => id) };
    });
    await removeUploadFiles(removedWrites, platform.files);
  };
}

/** Removes a rejected write, with the writes that need a record that it creates. */
export function discardWrite(writeId: string): SyncThunk {
  return removeWrites(writes => {
    const write = findRejectedWrite(writes, writeId);
    return write ? [write, ...findOrphanedWrites(writes, write)] : [];
  });
}

/** Removes an unsent write, unless another queued write needs a record that it creates. */
export function withdrawWrite(writeId: string): SyncThunk {
  return removeWrites(writes =>
    writes.filter(
      write =>
        write.id === writeId &&
        write.status !== 'accepted' &&
        findOrphanedWrites(writes, write).length === 0,
    ),
  );
}

/**
 * Resolves a rejected creation to the record `existingId`. The creation and later edits of the new
 * record are removed, and every other write and draft that names it names the existing one instead.
 */
export function resolveToExistingRecord(writeId: string, existingId: string): SyncThunk {
  return async (dispatch, getState, { syncStorage }) => {
    const duplicateId = findRejectedWrite(getState().sync.writes, writeId)?.subject.id;
    if (duplicateId === undefined) {
      return;
    }
    const replaceId = <Value>(value: Value): Value =>
      JSON.parse(JSON.stringify(value).split(duplicateId).join(existingId));

    await syncStorage.commit({ dispatch, getState }, ({ writes }) => {
      const write = findRejectedWrite(writes, writeId);
      const affectedWrites = write ? [write, ...findDependentWrites(writes, write)] : [];
      const isAboutDuplicate = ({ subject }: QueuedWrite) => subject.id === duplicateId;
      return {
        removedWriteIds: affectedWrites.filter(isAboutDuplicate).map(({ id }) => id),
        savedWrites: affectedWrites.filter(other => !isAboutDuplicate(other)).map(replaceId),
      };
    });
    for (const [key, value] of Object.entries(getState().sync.drafts)) {
      if (key.includes(duplicateId)) {
        await dispatch(saveDraft(replaceId(key), replaceId(value)));
        await dispatch(saveDraft(key, undefined));
      }
    }
  };
}
