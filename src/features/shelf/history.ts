import { sumFacings } from './shares';
import type { ShelfPhoto } from './types';

export function sortNewestFirst(photos: readonly ShelfPhoto[]): ShelfPhoto[] {
  return [...photos].sort((a, b) => Date.parse(b.takenAt) - Date.parse(a.takenAt));
}

/** Returns the analysed photos that show facings, newest first. */
export function listCountedPhotos(photos: readonly ShelfPhoto[]): ShelfPhoto[] {
  return sortNewestFirst(
    photos.filter(photo => photo.status === 'done' && sumFacings(photo.detections) > 0),
  );
}

/** Returns the photo to compare with: the same account and section, at an earlier visit. */
export function findPreviousPhoto(
  photos: readonly ShelfPhoto[],
  photo: ShelfPhoto,
): ShelfPhoto | undefined {
  return listCountedPhotos(
    photos.filter(
      other =>
        other.accountId === photo.accountId &&
        other.section === photo.section &&
        other.visitId !== photo.visitId &&
        Date.parse(other.takenAt) < Date.parse(photo.takenAt),
    ),
  )[0];
}

/** Returns the difference between the shares as they are displayed, in whole percentage points. */
export function computePointChange(share: number, previousShare: number): number {
  return Math.round(share * 100) - Math.round(previousShare * 100);
}
