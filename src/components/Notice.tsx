import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { TINT_CLASSES, TONE_COLOR_NAMES, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { joinClasses } from './joinClasses';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Actions below the message. */
  children?: ReactNode;
}

/** An inline message on a tint. Screen readers announce the `danger` tone when it appears. */
export function Notice({ message, title, tone = 'primary', icon, children }: NoticeProps) {
  const defaultIcon = tone === 'danger' ? 'alert-circle-outline' : 'information-outline';
  // A phone's screen reader, unlike a browser's, does not announce the `alert` role by itself.
  useEffect(() => {
    if (tone === 'danger') AccessibilityInfo.announceForAccessibility(message);
  }, [message, tone]);

  return (
    <View
      accessible={!children}
      role={tone === 'danger' ? 'alert' : undefined}
      className={joinClasses(
        'flex-row gap-3 rounded-2xl px-4 py-3',
        tone === 'warning' ? 'bg-banner' : TINT_CLASSES[tone],
      )}
    >
      <Icon name={icon ?? defaultIcon} size={20} color={TONE_COLOR_NAMES[tone]} />
      <View className="flex-1 justify-center gap-0.5">
        {!!title && <Text variant="bodyStrong">{title}</Text>}
        <Text variant="secondary" color="foreground">
          {message}
        </Text>
        {children && <View className="mt-2 flex-row flex-wrap gap-2">{children}</View>}
      </View>
    </View>
  );
}
