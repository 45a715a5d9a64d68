import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';

import { sortNewestFirst } from '../../features/shelf/history';
import { selectShelfPhotoStatus, type ShelfPhotoStatus } from '../../features/shelf/status';
import type { Catalog, ShelfPhoto } from '../../features/shelf/types';
import {
  useAppDispatch,
  useAppSelector,
  useIsOnline,
  useMergedRecords,
  useRecord,
  useRecords,
  useRecordsById,
} from '../../hooks';
import { useGetPhotoQuery, useListPhotosQuery } from '../../services/generatedApi';
import { selectUnsyncedIds, syncRequested } from '../../sync';

const POLL_INTERVAL_MS = 3000;
const HISTORY_LIMIT = 60;

export function useCatalog(): Catalog {
  return { productsById: useRecordsById('products'), suppliersById: useRecordsById('suppliers') };
}

/** Returns the account's latest photos, newest first, including those outside the replica. */
export function useAccountPhotos(accountId: string) {
  const query = useListPhotosQuery({ accountId, limit: HISTORY_LIMIT });
  const replicated = useRecords('shelfPhotos').filter(photo => photo.accountId === accountId);
  const photos = useMergedRecords('shelfPhotos', replicated, query.currentData?.items);
  return { photos: sortNewestFirst(photos), query };
}

/** Returns the visit's photos in the replica, newest first. */
export function useVisitPhotos(visitId: string): ShelfPhoto[] {
  return sortNewestFirst(useRecords('shelfPhotos').filter(photo => photo.visitId === visitId));
}

/** Returns the replica's photo, else the server's. `query` is the request for the latter. */
export function useShelfPhoto(photoId: string) {
  const replicated = useRecord('shelfPhotos', photoId);
  const query = useGetPhotoQuery(replicated ? skipToken : { photoId });
  const fetched = query.currentData ? [query.currentData] : [];
  const photo = useMergedRecords('shelfPhotos', replicated ? [replicated] : [], fetched).at(0);
  return { photo, query };
}

/** Returns the photo's status, and polls during its analysis in case the WebSocket is down. */
export function usePhotoStatus(photo: ShelfPhoto): ShelfPhotoStatus {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const status = useAppSelector(state => selectShelfPhotoStatus(state, photo));
  // Until a retry reaches the server, a poll would only return the previous result.
  const hasUnsentWrite = useAppSelector(state => selectUnsyncedIds(state).has(photo.id));
  const { currentData, fulfilledTimeStamp } = useGetPhotoQuery(
    status === 'analysing' && isOnline && !hasUnsentWrite ? { photoId: photo.id } : skipToken,
    { pollingInterval: POLL_INTERVAL_MS },
  );
  const hasEnded = currentData !== undefined && currentData.status !== 'analysing';

  useEffect(() => {
    if (hasEnded) dispatch(syncRequested());
  }, [dispatch, hasEnded, fulfilledTimeStamp]);

  return status;
}
