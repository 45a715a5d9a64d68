import { isRejection, toApiError } from '../services/apiError';
import type { ApiClient } from '../services/ApiClient';
import { getBackoffDelayMs } from '../services/backoff';
import type { ListChangesApiArg } from '../services/generatedApi';
import { getPageEntries, type FeedPage, type ReplicaEntry } from './records';
import { removeUploadFiles } from './removeUploadFiles';
import { syncActions, type ReplicaUpdate } from './syncSlice';
import type { SyncThunk } from './syncThunk';

const PAGE_SIZE = 2000;
/** A failure after the first page is retried in place, so that the earlier pages are not lost. */
const LATER_PAGE_ATTEMPTS = 4;

async function fetchPage(
  apiClient: ApiClient,
  cursor: string | null,
  maxAttempts: number,
): Promise<FeedPage> {
  const params: ListChangesApiArg = { cursor: cursor ?? undefined, limit: PAGE_SIZE };
  for (let attempt = 1; ; attempt++) {
    try {
      return await apiClient.send<FeedPage>({ url: '/sync/changes', params });
    } catch (error) {
      if (attempt === maxAttempts || isRejection(toApiError(error))) {
        throw error;
      }
      await new Promise<void>(resolve => setTimeout(resolve, getBackoffDelayMs(attempt)));
    }
  }
}

/** Fetches every page after the replica's cursor. */
function fetchReplicaUpdate(): SyncThunk<Promise<ReplicaUpdate>> {
  return async (dispatch, getState, { apiClient }) => {
    const startCursor = getState().sync.cursor;
    let isReset = startCursor === null;
    let entries: ReplicaEntry[] = [];
    let totalCount: number | null = null;
    let page = await fetchPage(apiClient, startCursor, 1);

    while (true) {
      if (page.reset) {
        isReset = true;
        entries = [];
      }
      entries = entries.concat(getPageEntries(page));
      if (typeof page.remainingCount === 'number') {
        totalCount = entries.length + page.remainingCount;
      }
      if (totalCount !== null) {
        dispatch(syncActions.pullProgressed({ receivedCount: entries.length, totalCount }));
      }
      if (!page.hasMore) {
        return { isReset, entries, cursor: page.nextCursor, pulledAt: new Date().toISOString() };
      }
      page = await fetchPage(apiClient, page.nextCursor, LATER_PAGE_ATTEMPTS);
    }
  };
}

/**
 * Brings the replica up to date in one commit, which also removes the writes that were accepted
 * before the pull began. Resolves with false if the pull failed.
 */
export function pullChanges(): SyncThunk<Promise<boolean>> {
  return (dispatch, getState, { syncStorage, platform }) =>
    syncStorage.runExclusive('pull', async () => {
      try {
        await syncStorage.reload({ dispatch, getState });
        const acceptedWrites = getState().sync.writes.filter(({ status }) => status === 'accepted');
        const replicaUpdate = await dispatch(fetchReplicaUpdate());
        await syncStorage.commit({ dispatch, getState }, () => ({
          replicaUpdate,
          removedWriteIds: acceptedWrites.map(write => write.id),
        }));
        await removeUploadFiles(acceptedWrites, platform.files);
      } catch {
        dispatch(syncActions.pullFailed());
        return false;
      }
      dispatch(syncActions.pullSucceeded());
      return true;
    });
}
