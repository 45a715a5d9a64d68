import { View } from 'react-native';
import { TONE_COLOR_NAMES, type Tone } from '../theme';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { joinClasses } from './joinClasses';
import { Text } from './Text';

export interface StatDetail {
  /** The bold part. */
  value?: string;
  label?: string;
  /** Adds a triangle to `value` and colors it. */
  trend?: 'up' | 'down';
  tone?: Tone;
}

interface StatCardProps {
  label: string;
  value: string;
  icon: IconName;
  tone?: Tone;
  /** One or two cells of the split footer. */
  details?: StatDetail[];
  onPress?: () => void;
  testID?: string;
}

const TRENDS = {
  up: { symbol: '▲ ', tone: 'success' },
  down: { symbol: '▼ ', tone: 'danger' },
} as const;

function DetailText({ value, label, trend, tone }: StatDetail) {
  const valueTone = tone ?? (trend && TRENDS[trend].tone);
  return (
    <Text variant="caption" className="text-center">
      {!!value && (
        <Text
          variant="captionStrong"
          color={valueTone ? TONE_COLOR_NAMES[valueTone] : 'foreground'}
        >
          {`${trend ? TRENDS[trend].symbol : ''}${value}${label ? ' ' : ''}`}
        </Text>
      )}
      {label}
    </Text>
  );
}

/** Grows to share a `flex-row gap-3` parent equally with its siblings. */
export function StatCard({
  label,
  value,
  icon,
  tone,
  details = [],
  onPress,
  testID,
}: StatCardProps) {
  return (
    <Card isPadded={false} onPress={onPress} testID={testID} className="min-w-[136px] flex-1">
      <View className="grow gap-1.5 pb-2.5 pl-4 pr-2 pt-3.5">
        <View className="flex-row items-center gap-2">
          <IconTile icon={icon} tone={tone} size="small" />
          <Text variant="label" numberOfLines={2} className="flex-1">
            {label}
          </Text>
        </View>
        <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </Text>
      </View>
      {details.length > 0 && (
        <View className="flex-row items-center bg-muted/5 py-2">
          {details.map((detail, index) => (
            <View
              key={index}
              className={joinClasses('shrink grow px-1.5', index > 0 && 'border-l border-border')}
            >
              <DetailText {...detail} />
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
