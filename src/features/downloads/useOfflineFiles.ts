import { useEffect } from 'react';

import { useAppDispatch, useAppSelector, useIsOnline, useRecords } from '../../hooks';
import { usePlatform } from '../../platform';
import { selectHasReplica } from '../../sync';
import { syncDocumentFiles } from '../documents/documentFiles';
import { prunePhotoCache } from '../photos/photoFiles';

/** Keeps the device's documents and photo cache in step with the replica. */
export function useOfflineFiles(): void {
  const dispatch = useAppDispatch();
  const { crashReporter } = usePlatform();
  const documents = useRecords('documents');
  const isOnline = useIsOnline();
  const hasReplica = useAppSelector(selectHasReplica);

  useEffect(() => {
    if (isOnline && hasReplica) {
      dispatch(syncDocumentFiles()).catch(crashReporter.recordError);
    }
  }, [crashReporter, dispatch, documents, hasReplica, isOnline]);

  useEffect(() => {
    dispatch(prunePhotoCache()).catch(crashReporter.recordError);
  }, [crashReporter, dispatch]);
}
