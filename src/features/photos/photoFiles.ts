import type { AppThunk } from '../../store';
import { selectUnsyncedIds } from '../../sync';
import { removeOtherFiles, selectFileKey, type RemoteFile } from '../downloads/downloads';

/** The longer side, in pixels, that a photo is downscaled to before it is stored. */
export const MAX_PHOTO_DIMENSION = 2560;
export const MAX_CACHED_PHOTO_COUNT = 200;

const CACHE_DIRECTORY = 'photos';

export type PhotoVariant = 'full' | 'thumbnail';

/** `url` is the image's route without a query, such as `/photos/<id>/image`. */
export interface PhotoSource {
  id: string;
  url: string;
}

export function getPhotoPath(id: string, variant: PhotoVariant): string {
  return `${CACHE_DIRECTORY}/${id}-${variant}.jpg`;
}

export function getPhotoFile({ id, url }: PhotoSource, variant: PhotoVariant): RemoteFile {
  return { url: `${url}?variant=${variant}`, path: getPhotoPath(id, variant) };
}

export function getEvidencePhotoSource(id: string): PhotoSource {
  return { id, url: `/evidence-photos/${id}/image` };
}

/** Empties a full cache, except for the photos that the server does not have yet. */
export function prunePhotoCache(): AppThunk {
  return async (dispatch, getState, { platform }) => {
    const keys = await platform.files.listKeys(selectFileKey(getState(), CACHE_DIRECTORY));
    if (keys.length > MAX_CACHED_PHOTO_COUNT) {
      await dispatch(removeOtherFiles(CACHE_DIRECTORY, [...selectUnsyncedIds(getState())]));
    }
  };
}
