import { needsCheck } from './shares';
import type { Detection } from './types';

/** One box of a detection. */
export interface Facing {
  /** Unique in a photo, and unchanged when the facing moves to another detection. */
  key: string;
  box: number[];
  detection: Detection;
}

export function getFacingKey(box: number[]): string {
  return box.join();
}

/** Lists the boxes of the detections that still count. */
export function listFacings(detections: readonly Detection[]): Facing[] {
  return detections
    .filter(detection => detection.facings > 0)
    .flatMap(detection =>
      detection.facingBoxes.map(box => ({ key: getFacingKey(box), box, detection })),
    );
}

/** `x` and `y` are fractions of the photo. */
export function findFacingAt(facings: Facing[], x: number, y: number): Facing | undefined {
  return facings.find(
    ({ box: [left, top, width, height] }) =>
      x >= left && x <= left + width && y >= top && y <= top + height,
  );
}

/** Returns the unreviewed facings that look like `named` and that do not yet count as `brand`. */
export function findLookAlikes(
  detections: readonly Detection[],
  named: Facing[],
  brand: string,
): Facing[] {
  const groups = new Set(named.map(facing => facing.detection.lookAlikeGroup));
  const namedIds = new Set(named.map(facing => facing.detection.id));
  return listFacings(
    detections.filter(
      detection =>
        detection.lookAlikeGroup !== null &&
        groups.has(detection.lookAlikeGroup) &&
        !namedIds.has(detection.id) &&
        !detection.isConfirmed &&
        (detection.brand !== brand || needsCheck(detection)),
    ),
  );
}
