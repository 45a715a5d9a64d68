import { useWindowDimensions } from 'react-native';

/** The width in dp at which the widest table fits without scrolling. */
const MIN_TABLE_WINDOW_WIDTH = 800;

export function useHasTableLayout(): boolean {
  return useWindowDimensions().width >= MIN_TABLE_WINDOW_WIDTH;
}
