import { useEffect, useLayoutEffect, useState, type RefObject } from 'react';
import { LayoutAnimation, Platform } from 'react-native';
import { MOTION_DURATION_MS, useIsMotionEnabled } from '../theme';

type Rows<Item> = readonly Item[] | null | undefined;
type GetKey<Item> = (item: Item, index: number) => string;

interface AnimatableList {
  prepareForLayoutAnimationRender(): void;
}

/** True if one row came or went. A paged list also fills the gap with the next row. */
export function isSingleRowChange<Item>(
  previousRows: readonly Item[],
  rows: readonly Item[],
  getKey: GetKey<Item>,
): boolean {
  if (Math.abs(rows.length - previousRows.length) > 1) return false;
  const previousKeys = new Set(previousRows.map(getKey));
  const keptCount = rows.filter((row, index) => previousKeys.has(getKey(row, index))).length;
  return Math.max(rows.length, previousRows.length) - keptCount === 1;
}

/**
 * Animates a `FlashList` when one row is added or removed. The list must be prepared before that
 * render, so the result holds the previous rows until a layout effect has done so.
 */
export function useRowTransition<Item>(
  rows: Rows<Item>,
  getKey: GetKey<Item> | undefined,
  listRef: RefObject<AnimatableList | null>,
) {
  const isMotionEnabled = useIsMotionEnabled();
  const [previousRows, setPreviousRows] = useState(rows);
  const [isAnimating, setIsAnimating] = useState(false);
  const shouldAnimate =
    isMotionEnabled &&
    getKey !== undefined &&
    rows !== previousRows &&
    isSingleRowChange(previousRows ?? [], rows ?? [], getKey);
  if (rows !== previousRows && !shouldAnimate) setPreviousRows(rows);

  useLayoutEffect(() => {
    if (!shouldAnimate) return;
    listRef.current?.prepareForLayoutAnimationRender();
    if (Platform.OS !== 'web') {
      LayoutAnimation.configureNext(
        LayoutAnimation.create(MOTION_DURATION_MS, 'easeOut', 'opacity'),
      );
    }
    setIsAnimating(true);
    setPreviousRows(rows);
  }, [listRef, rows, shouldAnimate]);

  useEffect(() => {
    if (!isAnimating) return undefined;
    const timer = setTimeout(() => setIsAnimating(false), 2 * MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isAnimating]);

  return { shownRows: shouldAnimate ? previousRows : rows, isAnimating };
}
