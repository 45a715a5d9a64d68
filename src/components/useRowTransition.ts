import { useEffect, useLayoutEffect, useState, type RefObject } from 'react';
import { LayoutAnimation, Platform } from 'react-native';
import { MOTION_DURATION_MS, useIsMotionEnabled } from '../theme';

type Rows<Item> = readonly Item[] | null | undefined;

interface AnimatableList {
  prepareForLayoutAnimationRender(): void;
}

/**
 * Animates a `FlashList` when one row is added or removed. The list must be prepared before that
 * render, so the result holds the previous rows until a layout effect has done so.
 */
export function useRowTransition<Item>(
  rows: Rows<Item>,
  listRef: RefObject<AnimatableList | null>,
) {
  const isMotionEnabled = useIsMotionEnabled();
  const [previousRows, setPreviousRows] = useState(rows);
  const [isAnimating, setIsAnimating] = useState(false);
  const lengthChange = Math.abs((rows?.length ?? 0) - (previousRows?.length ?? 0));
  const shouldAnimate = isMotionEnabled && lengthChange === 1;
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
