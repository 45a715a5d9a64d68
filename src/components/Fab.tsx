import { Pressable } from 'react-native';
import { SHADOWS } from '../theme';
import { Icon, type IconName } from './Icon';

/** Bottom padding in dp that keeps the end of a list clear of a `Fab`. */
export const FAB_CLEARANCE = 88;

interface FabProps {
  accessibilityLabel: string;
  onPress: () => void;
  icon?: IconName;
}

export function Fab({ accessibilityLabel, onPress, icon = 'plus' }: FabProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={SHADOWS.brand}
      className="absolute bottom-4 right-4 h-14 w-14 items-center justify-center rounded-full bg-brand active:opacity-80"
    >
      <Icon name={icon} size={28} color="onBrand" />
    </Pressable>
  );
}
