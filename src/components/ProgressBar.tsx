import { View } from 'react-native';
import { TONE_COLOR_NAMES, useTheme, type Tone } from '../theme';
import { joinClasses } from './joinClasses';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  /** `header` is for a brand-colored surface. */
  tone?: Tone | 'header';
  /** A theme color value that replaces `tone`, such as a chart color. */
  fillColor?: string;
}

export function ProgressBar({
  progress,
  accessibilityLabel,
  tone = 'primary',
  fillColor,
}: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, progress || 0)) * 100);
  const toneColor = colors[tone === 'header' ? 'onHeaderWarning' : TONE_COLOR_NAMES[tone]];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={joinClasses(
        'h-1.5 overflow-hidden rounded-full',
        tone === 'header' ? 'bg-on-brand/20' : 'bg-muted/15',
      )}
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: fillColor ?? toneColor }}
      />
    </View>
  );
}
