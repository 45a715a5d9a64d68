import { toApiError } from '../../services/apiError';
import type { AppThunk, RootState } from '../../store';
import { selectCurrentUser } from '../auth/identitySlice';
import { downloadsSlice, type Download } from './downloadsSlice';

const { downloadChanged, fileRemoved } = downloadsSlice.actions;

/** A file on the server whose content never changes, and its location on the device. */
export interface RemoteFile {
  /** Relative to the API's base URL. */
  url: string;
  /** Relative to the current user's directory. */
  path: string;
}

/** Returns the file store key of `path`. Each user of a device has a separate directory. */
export function selectFileKey(state: RootState, path: string): string {
  return `${selectCurrentUser(state).id}/${path}`;
}

export function selectDownload(state: RootState, path: string): Download | undefined {
  return state.downloads[selectFileKey(state, path)];
}

/** Marks the file at `path` ready if the device has it. */
export function findStoredFile(path: string): AppThunk {
  return async (dispatch, getState, { platform }) => {
    const key = selectFileKey(getState(), path);
    // An unreadable file is downloaded again.
    const file = await platform.files.getFile(key).catch(() => null);
    if (file !== null) {
      dispatch(downloadChanged({ key, download: { status: 'ready', uri: file.uri } }));
    }
  };
}

/** Downloads a file unless it is stored or in progress. A failure is recorded, not thrown. */
export function downloadFile({ url, path }: RemoteFile): AppThunk {
  return async (dispatch, getState, { apiClient }) => {
    await dispatch(findStoredFile(path));
    const status = selectDownload(getState(), path)?.status;
    if (status === 'ready' || status === 'downloading') {
      return;
    }

    const key = selectFileKey(getState(), path);
    const setDownload = (download: Download) => dispatch(downloadChanged({ key, download }));
    const onProgress = (progress: number) => setDownload({ status: 'downloading', progress });
    onProgress(0);
    try {
      const { uri } = await apiClient.downloadFile({ url, key, onProgress });
      setDownload({ status: 'ready', uri });
    } catch (error) {
      setDownload({ status: 'failed', error: toApiError(error) });
    }
  };
}

/** Deletes the files in the current user's `directory` whose keys contain none of `keptIds`. */
export function removeOtherFiles(directory: string, keptIds: string[]): AppThunk {
  return async (dispatch, getState, { platform }) => {
    const keys = await platform.files.listKeys(selectFileKey(getState(), directory));
    for (const key of keys.filter(candidate => !keptIds.some(id => candidate.includes(id)))) {
      await platform.files.removeFile(key);
      dispatch(fileRemoved(key));
    }
  };
}
