import { View } from 'react-native';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

interface BarListItem {
  label: string;
  value: number;
  formattedValue: string;
  /** One of the theme's `chartColors`; defaults to the primary color. */
  color?: string;
}

interface BarListProps {
  items: BarListItem[];
  /** The value of a full bar; defaults to the largest value. */
  maxValue?: number;
}

export function BarList({
  items,
  maxValue = Math.max(...items.map(item => item.value)),
}: BarListProps) {
  return (
    <View className="gap-3">
      {items.map((item, index) => (
        <View key={index} className="gap-1.5">
          <View className="flex-row gap-3">
            <Text className="flex-1">{item.label}</Text>
            <Text variant="bodyStrong">{item.formattedValue}</Text>
          </View>
          <ProgressBar
            progress={item.value / maxValue}
            fillColor={item.color}
            accessibilityLabel={item.label}
          />
        </View>
      ))}
    </View>
  );
}
