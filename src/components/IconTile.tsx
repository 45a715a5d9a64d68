import { View } from 'react-native';
import { TINT_CLASSES, TONE_COLOR_NAMES, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { joinClasses } from './joinClasses';
import { Text } from './Text';

const SIZES = {
  small: { className: 'h-8 w-8 rounded-[10px]', iconSize: 17 },
  medium: { className: 'h-10 w-10 rounded-field', iconSize: 21 },
  large: { className: 'h-[104px] w-[104px] rounded-[32px]', iconSize: 52 },
};

interface IconTileProps {
  icon?: IconName;
  /** Up to two characters, shown when there is no `icon`. */
  text?: string;
  tone?: Tone;
  size?: keyof typeof SIZES;
  /** Uses the solid brand fill in place of the tint. */
  isFilled?: boolean;
}

export function IconTile({
  icon,
  text,
  tone = 'primary',
  size = 'medium',
  isFilled,
}: IconTileProps) {
  const color = isFilled ? 'onBrand' : TONE_COLOR_NAMES[tone];
  return (
    <View
      className={joinClasses(
        'items-center justify-center',
        SIZES[size].className,
        isFilled ? 'bg-brand' : TINT_CLASSES[tone],
      )}
    >
      {icon ? (
        <Icon name={icon} size={SIZES[size].iconSize} color={color} />
      ) : (
        <Text variant="bodyStrong" color={color} maxFontSizeMultiplier={1.2}>
          {text}
        </Text>
      )}
    </View>
  );
}
