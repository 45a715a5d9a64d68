import { Pressable } from 'react-native';
import { TINT_CLASSES, TONE_COLOR_NAMES, type ColorName, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { joinClasses } from './joinClasses';

type IconButtonVariant = 'plain' | 'header' | 'outline' | 'tinted' | 'filled';

export interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  tone?: Tone;
  /** `large` is 52 dp and matches a large `Button`; `medium` is 44 dp. */
  size?: 'large' | 'medium';
  isDisabled?: boolean;
  testID?: string;
}

function getAppearance(variant: IconButtonVariant, tone?: Tone): [string, ColorName] {
  switch (variant) {
    case 'plain':
      return ['rounded-field', TONE_COLOR_NAMES[tone ?? 'neutral']];
    case 'header':
      return ['rounded-field', 'onBrand'];
    case 'outline':
      return ['rounded-button border border-border bg-card', TONE_COLOR_NAMES[tone ?? 'primary']];
    case 'tinted':
      return [
        `rounded-field ${TINT_CLASSES[tone ?? 'primary']}`,
        TONE_COLOR_NAMES[tone ?? 'primary'],
      ];
    case 'filled':
      return [`rounded-full ${tone === 'danger' ? 'bg-danger-fill' : 'bg-brand'}`, 'onBrand'];
  }
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  tone,
  size = 'medium',
  isDisabled = false,
  testID,
}: IconButtonProps) {
  const [className, color] = getAppearance(variant, tone);
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      testID={testID}
      className={joinClasses(
        'items-center justify-center active:opacity-60',
        size === 'large' ? 'h-[52px] w-[52px]' : 'h-11 w-11',
        className,
        isDisabled && 'opacity-40',
      )}
    >
      <Icon name={icon} size={variant === 'header' ? 24 : 22} color={color} />
    </Pressable>
  );
}
