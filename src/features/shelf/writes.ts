import type { LocalFile } from '../../platform';
import type { ShelfPhotoCreate } from '../../services/generatedApi';
import type { AppThunk } from '../../store';
import {
  createRecord,
  deleteRecord,
  discardWrite,
  enqueueWrite,
  updateRecord,
  type RecordOf,
  type Write,
} from '../../sync';
import type { PhotoSource } from '../photos/photoFiles';
import { enqueuePhotoUpload, selectPhotoUpload } from '../photos/photoUploads';
import { applyEdits } from './corrections';
import type { Detection, ShelfPhoto, ShelfSection } from './types';

export function getShelfPhotoSource(id: string): PhotoSource {
  return { id, url: `/photos/${id}/image` };
}

/** Queues the photo's upload, and resolves with its id. */
export function addShelfPhoto(
  visit: Pick<RecordOf<'visits'>, 'id' | 'accountId' | 'userId'>,
  section: ShelfSection,
  file: LocalFile,
): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { platform }) => {
    const id = platform.random.createUuid();
    const takenAt = new Date().toISOString();
    const fields = { id, visitId: visit.id, section, takenAt } satisfies Omit<
      ShelfPhotoCreate,
      'file'
    >;
    const change = createRecord('shelfPhotos', {
      ...fields,
      accountId: visit.accountId,
      userId: visit.userId,
      status: 'uploading',
      width: 0,
      height: 0,
      detections: [],
    });
    await dispatch(
      enqueuePhotoUpload({
        collection: 'shelfPhotos',
        id,
        file,
        url: '/photos',
        fields,
        changes: [change],
      }),
    );
    return id;
  };
}

export function correctPhoto(photo: ShelfPhoto, edits: Detection[]): Write {
  const detections = edits.map(({ id, productId, brand, facings, facingBoxes, isConfirmed }) => ({
    id,
    productId,
    brand,
    facings,
    facingBoxes,
    isConfirmed,
  }));
  return {
    endpoint: 'correctPhoto',
    args: { photoId: photo.id, shelfPhotoCorrection: { detections } },
    changes: [
      updateRecord('shelfPhotos', photo.id, {
        status: 'done',
        detections: applyEdits(photo.detections, edits),
      }),
    ],
  };
}

export function restartAnalysis(photoId: string): Write {
  return {
    endpoint: 'restartPhotoAnalysis',
    args: { photoId },
    changes: [updateRecord('shelfPhotos', photoId, { status: 'analysing' })],
  };
}

/** Queues the photo's deletion. A rejected upload never reached the server, so it is discarded. */
export function deleteShelfPhoto(photoId: string): AppThunk {
  return (dispatch, getState) => {
    const upload = selectPhotoUpload(getState(), photoId);
    if (upload?.status === 'rejected') return dispatch(discardWrite(upload.id));
    return dispatch(
      enqueueWrite({
        endpoint: 'deletePhoto',
        args: { photoId },
        changes: [deleteRecord('shelfPhotos', photoId)],
      }),
    );
  };
}
