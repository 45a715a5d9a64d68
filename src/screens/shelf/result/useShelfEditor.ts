import { applyEdits } from '../../../features/shelf/corrections';
import { summarizeShelf } from '../../../features/shelf/shares';
import type { Detection, ShelfPhoto } from '../../../features/shelf/types';
import { correctPhoto } from '../../../features/shelf/writes';
import { useDraft, useEnqueueWrite } from '../../../hooks';
import { usePlatform } from '../../../platform';
import { useCatalog } from '../useShelfPhotos';

export type ShelfEditor = ReturnType<typeof useShelfEditor>;

/** Holds a rep's unsaved corrections in a draft, and returns the photo's counts with them. */
export function useShelfEditor(photo: ShelfPhoto) {
  const catalog = useCatalog();
  const enqueueWrite = useEnqueueWrite();
  const { random } = usePlatform();
  const { draft: edits = [], setDraft, clearDraft } = useDraft<Detection[]>(`shelf/${photo.id}`);
  const detections = applyEdits(photo.detections, edits);
  const summary = summarizeShelf(detections, catalog);

  // Rows keep their saved order while the rep edits, so that none moves under a finger.
  const savedBrands = summarizeShelf(photo.detections, catalog).brands;
  const brandOrder = [...new Set([...savedBrands, ...summary.brands].map(({ brand }) => brand))];
  const editedIds = new Set(edits.map(edit => edit.id));
  const brands = summary.brands
    .filter(
      ({ facings, detections: runs }) => facings > 0 || runs.some(run => editedIds.has(run.id)),
    )
    .sort((a, b) => brandOrder.indexOf(a.brand) - brandOrder.indexOf(b.brand));

  async function saveEdits(): Promise<boolean> {
    const isStored = await enqueueWrite(correctPhoto(photo, edits));
    if (isStored) clearDraft();
    return isStored;
  }

  return {
    catalog,
    detections,
    summary,
    brands,
    brandOrder,
    isDirty: edits.length > 0,
    createId: () => random.createUuid(),
    addEdits: (newEdits: Detection[]) => setDraft(applyEdits(edits, newEdits)),
    discardEdits: clearDraft,
    saveEdits,
  };
}
