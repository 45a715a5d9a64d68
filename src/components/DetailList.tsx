import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowGroup } from './RowGroup';
import { Text } from './Text';

interface DetailListProps {
  /** An item without a value is left out. A string value is rendered as text. */
  items: { label: string; value: ReactNode }[];
}

/** A card of read-only label and value rows. */
export function DetailList({ items }: DetailListProps) {
  return (
    <RowGroup>
      {items
        .filter(item => item.value)
        .map(({ label, value }) => (
          <View key={label} className="min-h-12 flex-row items-center gap-4 px-4 py-2.5">
            <Text color="muted" className="max-w-[50%]">
              {label}
            </Text>
            <View className="flex-1 items-end">
              {typeof value === 'string' ? (
                <Text variant="bodyStrong" selectable className="max-w-full text-right">
                  {value}
                </Text>
              ) : (
                value
              )}
            </View>
          </View>
        ))}
    </RowGroup>
  );
}
