import { useContext, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { TONE_COLOR_NAMES, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { joinClasses } from './joinClasses';
import { SwipeContext } from './SwipeContext';
import { Text } from './Text';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Uppercase label above the title, in the color of `tone`. */
  overline?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile, for example with an `Avatar`. */
  leading?: ReactNode;
  /** Static content at the right, such as a `Tag`. A pressable row defaults to a chevron. */
  trailing?: ReactNode;
  /** Controls at the right, outside the row's own press target. */
  actions?: ReactNode;
  /** Content below the subtitle, such as a row of tags. */
  children?: ReactNode;
  onPress?: () => void;
  isSelected?: boolean;
  /** Aligns the icon with the title, for a row with a paragraph of `children`. */
  isTopAligned?: boolean;
  accessibilityLabel?: string;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  overline,
  icon,
  tone = 'primary',
  leading,
  trailing,
  actions,
  children,
  onPress,
  isSelected,
  isTopAligned,
  accessibilityLabel,
  testID,
}: ListRowProps) {
  const isSwiped = useContext(SwipeContext);
  const hasChevron = onPress && trailing === undefined && !actions;
  const contentClassName = joinClasses(
    'min-h-16 flex-1 flex-row gap-3 py-3 pl-4',
    isTopAligned ? 'items-start' : 'items-center',
    actions ? 'pr-2' : 'pr-4',
  );
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View className="flex-1">
        {!!overline && (
          <Text variant="label" color={TONE_COLOR_NAMES[tone]}>
            {overline}
          </Text>
        )}
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="secondary" numberOfLines={3}>
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {hasChevron ? <Icon name="chevron-right" /> : trailing}
    </>
  );
  return (
    <View
      testID={testID}
      className={joinClasses(
        'flex-row',
        isTopAligned ? 'items-start' : 'items-center',
        isSelected && 'bg-primary/5',
      )}
    >
      {onPress ? (
        <Pressable
          role="button"
          disabled={isSwiped}
          aria-label={accessibilityLabel}
          onPress={() => onPress()}
          className={joinClasses(contentClassName, 'active:opacity-60')}
        >
          {content}
        </Pressable>
      ) : (
        <View className={contentClassName}>{content}</View>
      )}
      {actions && <View className="min-h-16 flex-row items-center gap-1 pr-3">{actions}</View>}
    </View>
  );
}
