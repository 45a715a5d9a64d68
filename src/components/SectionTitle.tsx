import { View } from 'react-native';
import { Button } from './Button';
import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  /** Static text at the right. */
  caption?: string;
  action?: { label: string; onPress: () => void; accessibilityLabel?: string };
}

export function SectionTitle({ title, caption, action }: SectionTitleProps) {
  return (
    <View className="mt-1 min-h-7 flex-row items-center gap-2">
      <View className="h-4 w-1 rounded-full bg-primary" />
      <Text role="heading" variant="section" className="flex-1">
        {title}
      </Text>
      {!!caption && (
        <Text variant="secondaryStrong" color="primary" className="shrink text-right">
          {caption}
        </Text>
      )}
      {action && <Button variant="text" className="-my-2" {...action} />}
    </View>
  );
}
