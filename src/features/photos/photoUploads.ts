import type { LocalFile } from '../../platform';
import { ApiRequestError } from '../../services/apiError';
import type { EvidencePhotoCreate } from '../../services/generatedApi';
import type { AppThunk, RootState } from '../../store';
import {
  enqueueWrite,
  selectIsOnline,
  selectWrites,
  withdrawWrite,
  type RecordChange,
} from '../../sync';
import { selectFileKey } from '../downloads/downloads';
import { getPhotoPath } from './photoFiles';

const MAX_PHOTO_BYTES = 25 * 1024 * 1024;

export interface PhotoUpload {
  /** The record that the upload creates. */
  collection: string;
  id: string;
  /** A temporary file from the camera or the library. It is deleted once it is queued. */
  file: LocalFile;
  url: string;
  fields: Record<string, string>;
  changes?: RecordChange[];
}

export type PhotoUploadStatus = 'waiting' | 'uploading' | 'rejected' | 'uploaded';

/** Copies the photo to durable storage and queues its upload. Rejects with `ApiRequestError`. */
export function enqueuePhotoUpload(photo: PhotoUpload): AppThunk {
  const { collection, id, file, url, fields, changes } = photo;
  return async (dispatch, getState, { platform: { files } }) => {
    if (file.sizeBytes > MAX_PHOTO_BYTES) {
      const message = `Photo exceeds ${MAX_PHOTO_BYTES} bytes`;
      throw new ApiRequestError({ status: null, code: 'payload_too_large', message });
    }
    const isHeic = file.mimeType === 'image/heic' || file.mimeType === 'image/heif';
    const key = selectFileKey(getState(), `uploads/${id}.${isHeic ? 'heic' : 'jpg'}`);
    try {
      await files.storeFile(key, file);
      // The queue deletes its file after the upload, so screens show a copy in the photo cache.
      // HEIC arrives only from a device that cannot decode it, and shows once it is converted.
      if (!isHeic) {
        await files.storeFile(selectFileKey(getState(), getPhotoPath(id, 'full')), file);
      }
    } catch (error) {
      throw new ApiRequestError({ status: null, code: 'storage_error', message: String(error) });
    }

    const upload = { url, fields, file: { key, fieldName: 'file' } };
    await dispatch(enqueueWrite({ upload, changes, subject: { collection, id } }));
    // The photo is queued, and the system clears temporary files in any case.
    await files.discardTemporaryFile(file).catch(() => {});
  };
}

/** Queues a photo for an objective or a survey answer, and resolves with its id. */
export function addEvidencePhoto(accountId: string, file: LocalFile): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { platform }) => {
    const id = platform.random.createUuid();
    const fields = { id, accountId } satisfies Omit<EvidencePhotoCreate, 'file'>;
    await dispatch(
      enqueuePhotoUpload({
        collection: 'evidencePhotos',
        id,
        file,
        url: '/evidence-photos',
        fields,
      }),
    );
    return id;
  };
}

/** Returns the upload of the photo `id` until the server accepts it. */
export function selectPhotoUpload(state: RootState, id: string) {
  return selectWrites(state).find(
    write => write.subject.id === id && 'upload' in write.request && write.status !== 'accepted',
  );
}

/** Cancels the upload of a photo that its form no longer holds, unless a queued record names it. */
export function releaseEvidencePhoto(id: string): AppThunk {
  return async (dispatch, getState) => {
    const upload = selectPhotoUpload(getState(), id);
    if (upload) {
      await dispatch(withdrawWrite(upload.id));
    }
  };
}

export function selectPhotoUploadStatus(state: RootState, id: string): PhotoUploadStatus {
  const write = selectPhotoUpload(state, id);
  if (write === undefined) {
    return 'uploaded';
  }
  if (write.status === 'rejected') {
    return 'rejected';
  }
  return selectIsOnline(state) ? 'uploading' : 'waiting';
}
