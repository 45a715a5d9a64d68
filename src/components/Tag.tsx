import { View } from 'react-native';
import { TINT_CLASSES, TONE_COLOR_NAMES, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { joinClasses } from './joinClasses';
import { Text } from './Text';

export interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = 'neutral', icon }: TagProps) {
  // The outer row keeps the tint as wide as its text inside a column. The opaque card color under
  // the tint keeps the text's contrast on any surface.
  return (
    <View className="flex-row">
      <View className="shrink rounded-tag bg-card">
        <View
          className={joinClasses(
            'flex-row items-center gap-1 rounded-tag px-2 py-[3px]',
            TINT_CLASSES[tone],
          )}
        >
          {icon && <Icon name={icon} size={13} color={TONE_COLOR_NAMES[tone]} />}
          <Text variant="captionStrong" color={TONE_COLOR_NAMES[tone]} className="shrink">
            {label}
          </Text>
        </View>
      </View>
    </View>
  );
}
