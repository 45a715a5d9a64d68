import { Children, isValidElement, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Fade } from './Fade';

interface RowGroupProps {
  children: ReactNode;
  className?: string;
  testID?: string;
}

/**
 * A card of rows with a divider between them. A child that renders nothing adds no divider, and a
 * row that is added later fades in.
 */
export function RowGroup({ children, className, testID }: RowGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  const [initialKeys] = useState(() => new Set(rows.map(row => row.key)));
  return (
    <Card isPadded={false} className={className} testID={testID}>
      {rows.map(row => (
        // The negative margin cancels the border's height, so the card clips the first border
        // and the border of an empty row coincides with the next one.
        <View key={row.key} className="-mt-px border-t border-border">
          {initialKeys.has(row.key) ? row : <Fade>{row}</Fade>}
        </View>
      ))}
    </Card>
  );
}
