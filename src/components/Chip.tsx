import type { ReactNode } from 'react';
import { Platform, Pressable, ScrollView, View } from 'react-native';
import { useBreakpoint } from '../theme';
import { Icon, type IconName } from './Icon';
import { joinClasses } from './joinClasses';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  count?: number;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
  testID?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  count,
  icon,
  trailingIcon,
  accessibilityLabel,
  testID,
}: ChipProps) {
  const color = isSelected ? 'onBrand' : 'foreground';
  // ARIA has no selected state for a button, and React Native has no pressed state.
  const selectionState =
    Platform.OS === 'web' ? { 'aria-pressed': isSelected } : { 'aria-selected': isSelected };
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      {...selectionState}
      onPress={() => onPress()}
      testID={testID}
      className="min-h-11 justify-center rounded-full active:opacity-70"
    >
      <View
        className={joinClasses(
          'min-h-9 flex-row items-center gap-1 rounded-full border px-3.5',
          isSelected ? 'border-brand bg-brand' : 'border-border bg-card',
        )}
      >
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text variant="secondaryStrong" color={color} numberOfLines={1} className="max-w-[240px]">
          {count ? `${label} ${count}` : label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
      </View>
    </Pressable>
  );
}

interface ChipRowProps {
  children: ReactNode;
  /** By default the row scrolls on a phone, out to the 16 dp screen margin, and wraps otherwise. */
  isWrapping?: boolean;
}

/** Both layouts have the same elements, so a chip's open sheet stays open when the device rotates. */
export function ChipRow({ children, isWrapping }: ChipRowProps) {
  const { isMedium } = useBreakpoint();
  const isScrolling = !(isWrapping ?? isMedium);
  return (
    <View className="-mx-4 -my-1">
      <ScrollView
        horizontal
        scrollEnabled={isScrolling}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={joinClasses('gap-x-2 px-4', !isScrolling && 'w-full flex-wrap')}
      >
        {children}
      </ScrollView>
    </View>
  );
}
