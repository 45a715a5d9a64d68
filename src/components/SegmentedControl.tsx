import { Pressable, View } from 'react-native';
import { SHADOWS } from '../theme';
import { joinClasses } from './joinClasses';
import type { Option } from './Option';
import { Text } from './Text';

interface SegmentedControlProps<Value extends string> {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  accessibilityLabel: string;
  className?: string;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  accessibilityLabel,
  className,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      className={joinClasses('flex-row rounded-field bg-elevated p-[3px]', className)}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: 3, bottom: 3 }}
            onPress={() => onChange(option.value)}
            style={isSelected ? SHADOWS.raised : undefined}
            className={joinClasses(
              'min-h-[38px] shrink grow items-center justify-center rounded-[10px] px-3 active:opacity-70',
              isSelected && 'bg-card',
            )}
          >
            <Text
              variant="secondaryStrong"
              color={isSelected ? 'primary' : 'muted'}
              className="text-center"
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
