import { useCallback, useEffect } from 'react';

import { useAppDispatch, useAppSelector, useIsOnline } from '../../hooks';
import { downloadFile, findStoredFile, selectDownload, type RemoteFile } from './downloads';

/**
 * Returns the state of a file on this device. While `shouldDownload` is true, a missing file is
 * downloaded as soon as the app is online.
 */
export function useRemoteFile({ url, path }: RemoteFile, shouldDownload = true) {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const download = useAppSelector(state => selectDownload(state, path));
  const isReady = download?.status === 'ready';
  const startDownload = useCallback(
    () => dispatch(downloadFile({ url, path })),
    [dispatch, url, path],
  );

  useEffect(() => {
    if (isReady) {
      return;
    }
    if (shouldDownload && isOnline) {
      startDownload();
    } else {
      dispatch(findStoredFile(path));
    }
  }, [dispatch, isOnline, isReady, path, shouldDownload, startDownload]);

  return { download, uri: isReady ? download.uri : undefined, startDownload };
}
