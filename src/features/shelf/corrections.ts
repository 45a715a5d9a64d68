/** Each edit returns only the detections that it changes or adds. */
import { getFacingKey, type Facing } from './facings';
import { sumFacings } from './shares';
import type { Detection, FacingLabel } from './types';

export const MAX_FACINGS = 999;

type CreateId = () => string;

export function applyEdits(
  detections: readonly Detection[],
  edits: readonly Detection[],
): Detection[] {
  return [...new Map([...detections, ...edits].map(item => [item.id, item])).values()];
}

/**
 * Changes the total of a brand's `runs`. An increase goes to a run that was reduced, else to the
 * longest; a decrease comes from facings without a box, then from the least certain runs.
 */
export function setBrandFacings(runs: readonly Detection[], total: number): Detection[] {
  let difference = total - sumFacings(runs);
  if (difference > 0) {
    const target =
      runs.find(run => run.facings < run.facingBoxes.length) ??
      [...runs].sort((a, b) => b.facings - a.facings)[0];
    return [{ ...target, facings: target.facings + difference, corrected: true }];
  }
  const getUnboxedCount = (run: Detection) => Math.max(run.facings - run.facingBoxes.length, 0);
  const edits: Detection[] = [];
  for (const run of [...runs].sort(
    (a, b) => getUnboxedCount(b) - getUnboxedCount(a) || a.confidence - b.confidence,
  )) {
    const removedCount = Math.min(run.facings, -difference);
    if (removedCount > 0) {
      edits.push({ ...run, facings: run.facings - removedCount, corrected: true });
      difference += removedCount;
    }
  }
  return edits;
}

/** Adds facings that have no box. */
export function addBrand(label: FacingLabel, facings: number, createId: CreateId): Detection[] {
  return [
    {
      ...label,
      id: createId(),
      facings,
      box: null,
      facingBoxes: [],
      confidence: 1,
      corrected: true,
      isConfirmed: false,
      lookAlikeGroup: null,
    },
  ];
}

/** Applies `edit` to the runs of `facings`, splitting a run that is only partly selected. */
function editFacings(
  facings: Facing[],
  edit: (run: Detection) => Detection,
  createId: CreateId,
): Detection[] {
  const keys = new Set(facings.map(facing => facing.key));
  return [...new Set(facings.map(facing => facing.detection))].flatMap(run => {
    const selectedBoxes = run.facingBoxes.filter(box => keys.has(getFacingKey(box)));
    const otherBoxes = run.facingBoxes.filter(box => !keys.has(getFacingKey(box)));
    if (otherBoxes.length === 0) return [edit(run)];
    const selectedCount = Math.min(selectedBoxes.length, run.facings);
    return [
      { ...run, facingBoxes: otherBoxes, facings: run.facings - selectedCount, corrected: true },
      edit({
        ...run,
        id: createId(),
        facingBoxes: selectedBoxes,
        facings: selectedCount,
        corrected: true,
      }),
    ];
  });
}

export function labelFacings(facings: Facing[], label: FacingLabel, createId: CreateId) {
  return editFacings(
    facings,
    run => ({
      ...run,
      ...label,
      isConfirmed: true,
      corrected: run.corrected || run.productId !== label.productId || run.brand !== label.brand,
    }),
    createId,
  );
}

export function confirmFacings(facings: Facing[], createId: CreateId) {
  return editFacings(facings, run => ({ ...run, isConfirmed: true }), createId);
}

export function removeFacings(facings: Facing[], createId: CreateId) {
  return editFacings(
    facings,
    run => ({ ...run, facings: 0, isConfirmed: false, corrected: true }),
    createId,
  );
}
