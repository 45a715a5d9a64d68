import type { RootState } from '../../store';
import { selectPhotoUploadStatus } from '../photos/photoUploads';
import type { ShelfPhoto } from './types';

/** `waiting` is an upload without a connection, and `rejected` one that the server refused. */
export type ShelfPhotoStatus = ShelfPhoto['status'] | 'waiting' | 'rejected';

/** Returns the record's status, refined by the upload queue until the replica has the photo. */
export function selectShelfPhotoStatus(state: RootState, photo: ShelfPhoto): ShelfPhotoStatus {
  if (photo.status !== 'uploading') return photo.status;
  const uploadStatus = selectPhotoUploadStatus(state, photo.id);
  return uploadStatus === 'uploaded' ? 'analysing' : uploadStatus;
}
