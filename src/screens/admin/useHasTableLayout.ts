import { useWindowDimensions } from 'react-native';

import { PERMANENT_DRAWER_WIDTH, useBreakpoint } from '../../theme';

/** The screen width in dp at which the widest table fits without scrolling. */
const MIN_TABLE_SCREEN_WIDTH = 800;

export function useHasTableLayout(): boolean {
  const { width } = useWindowDimensions();
  const { isWide } = useBreakpoint();
  return width - (isWide ? PERMANENT_DRAWER_WIDTH : 0) >= MIN_TABLE_SCREEN_WIDTH;
}
