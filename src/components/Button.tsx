import { ActivityIndicator, Pressable, useWindowDimensions } from 'react-native';
import { useTheme, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { joinClasses } from './joinClasses';
import { Text } from './Text';

/** Above this font scale the label needs the icon's room. */
const MAX_FONT_SCALE_WITH_ICON = 1.4;

const VARIANTS = {
  primary: { className: 'bg-brand', color: 'onBrand' },
  secondary: { className: 'border border-border bg-card', color: 'primary' },
  neutral: { className: 'border border-border bg-card', color: 'muted' },
  tinted: { className: 'bg-primary/12', color: 'primary' },
  danger: { className: 'bg-danger-fill', color: 'onBrand' },
  dangerOutline: { className: 'border border-border bg-card', color: 'danger' },
  text: { className: '', color: 'primary' },
  header: { className: '', color: 'onBrand' },
} satisfies Record<string, { className: string; color: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** `large` is 52 dp, for footers and forms; `medium` is 44 dp, for cards. */
  size?: 'large' | 'medium';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  className?: string;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className,
  testID,
}: ButtonProps) {
  const { colors } = useTheme();
  const { color, className: variantClassName } = VARIANTS[variant];
  const hasRoomForIcon = useWindowDimensions().fontScale <= MAX_FONT_SCALE_WITH_ICON;
  const isInline = variant === 'text' || variant === 'header';
  const boxClassName = size === 'large' ? 'min-h-[52px] px-4 py-2' : 'min-h-11 px-3.5 py-1.5';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      testID={testID}
      className={joinClasses(
        'flex-row items-center justify-center rounded-button active:opacity-70',
        isInline ? 'min-h-11 min-w-11 gap-1' : `gap-2 ${boxClassName}`,
        variant === 'header' && 'px-3',
        variantClassName,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isLoading && <ActivityIndicator size="small" color={colors[color]} aria-hidden />}
      {icon && hasRoomForIcon && !isLoading && (
        <Icon name={icon} size={isInline ? 16 : 20} color={color} />
      )}
      <Text
        variant={isInline ? 'secondaryStrong' : 'bodyStrong'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
