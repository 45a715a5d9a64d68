import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { joinClasses } from './joinClasses';
import { Text } from './Text';

interface CardProps {
  children: ReactNode;
  title?: string;
  /** Muted text at the right of `title`. */
  caption?: string;
  /** False removes the 16 dp padding and the 12 dp gap. */
  isPadded?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  className?: string;
  testID?: string;
}

export function Card({
  children,
  title,
  caption,
  isPadded = true,
  onPress,
  accessibilityLabel,
  className,
  testID,
}: CardProps) {
  const cardClassName = joinClasses(
    'overflow-hidden rounded-card border border-border bg-card',
    isPadded && 'gap-3 p-4',
    className,
  );
  const heading = !!title && (
    <View
      className={joinClasses(
        'flex-row flex-wrap items-center justify-between gap-x-3',
        !isPadded && 'p-4 pb-3',
      )}
    >
      <Text role="heading" variant="bodyStrong" className="shrink">
        {title}
      </Text>
      {!!caption && <Text variant="secondary">{caption}</Text>}
    </View>
  );
  if (!onPress) {
    return (
      <View testID={testID} className={cardClassName}>
        {heading}
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      testID={testID}
      className={joinClasses(cardClassName, 'active:opacity-70')}
    >
      {heading}
      {children}
    </Pressable>
  );
}
