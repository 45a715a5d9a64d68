import { useWindowDimensions } from 'react-native';
import { MEDIUM_BREAKPOINT, WIDE_BREAKPOINT } from './tokens';

/** Returns which width breakpoints the window reaches. A wide window is also medium. */
export function useBreakpoint() {
  const { width } = useWindowDimensions();
  return { isMedium: width >= MEDIUM_BREAKPOINT, isWide: width >= WIDE_BREAKPOINT };
}
