import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';

interface RowGroupProps {
  children: ReactNode;
  className?: string;
  testID?: string;
}

/** A card of rows with a divider between them. A child that renders nothing adds no divider. */
export function RowGroup({ children, className, testID }: RowGroupProps) {
  return (
    <Card isPadded={false} className={className} testID={testID}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(row => (
          // The negative margin cancels the border's height, so the card clips the first border
          // and the border of an empty row coincides with the next one.
          <View key={row.key} className="-mt-px border-t border-border">
            {row}
          </View>
        ))}
    </Card>
  );
}
