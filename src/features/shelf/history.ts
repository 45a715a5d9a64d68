import { sumFacings, summarizeShelf } from './shares';
import type { Catalog, ShelfPhoto, ShelfSection } from './types';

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
function findPreviousPhoto(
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

/** Returns the change in our displayed share, in percentage points; null without a comparison. */
export function computeShareChange(
  photo: ShelfPhoto,
  photos: readonly ShelfPhoto[],
  catalog: Catalog,
): number | null {
  const previousDetections = findPreviousPhoto(photos, photo)?.detections ?? [];
  const share = summarizeShelf(photo.detections, catalog).ourShare;
  const previousShare = summarizeShelf(previousDetections, catalog).ourShare;
  if (share === null || previousShare === null) return null;
  return Math.round(share * 100) - Math.round(previousShare * 100);
}

export function findLastSection(photos: readonly ShelfPhoto[], userId: string): ShelfSection {
  const ownPhotos = photos.filter(photo => photo.userId === userId);
  return sortNewestFirst(ownPhotos).at(0)?.section ?? 'spirits';
}
