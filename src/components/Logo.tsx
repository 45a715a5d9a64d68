import Svg, { Path, Rect } from 'react-native-svg';
import { LOGO_COLORS } from '../theme';

export function Logo({ size = 40 }: { size?: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={18} fill={LOGO_COLORS.ground} />
      <Path
        d="M21 14h22c4 6 5.5 12 5.5 18S47 44 43 50H21c-4-6-5.5-12-5.5-18S17 20 21 14z"
        fill={LOGO_COLORS.cask}
      />
      <Path d="M15 22h34M15 42h34" stroke={LOGO_COLORS.ground} strokeWidth={2.5} />
      <Path
        d="M22 36l7-6 5 4 8-6"
        fill="none"
        stroke={LOGO_COLORS.ground}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
