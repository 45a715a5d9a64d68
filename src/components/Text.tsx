import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { TYPE_SCALE, useTheme, type ColorName, type TextVariant } from '../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `muted` for the label, secondary and caption variants, else `foreground`. */
  color?: ColorName;
}

const MUTED_VARIANTS: TextVariant[] = ['label', 'secondary', 'caption'];

/** `className` is for layout and alignment; size and color come from `variant` and `color`. */
export function Text({ variant = 'body', color, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const colorName = color ?? (MUTED_VARIANTS.includes(variant) ? 'muted' : 'foreground');
  return (
    <NativeText {...props} style={[TYPE_SCALE[variant], { color: colors[colorName] }, style]} />
  );
}
