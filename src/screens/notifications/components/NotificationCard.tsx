import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import {
  IconButton,
  IconTile,
  joinClasses,
  SwipeRow,
  Text,
  type IconName,
} from '../../../components';
import type { Notification } from '../../../features/notifications/notificationFilter';
import { useFormatters } from '../../../i18n';
import { TONE_COLOR_NAMES, type Tone } from '../../../theme';
import { useNotificationText } from '../useNotificationText';

const APPEARANCE: Record<Notification['type'], { icon: IconName; tone: Tone }> = {
  objective: { icon: 'target', tone: 'gold' },
  visit: { icon: 'map-marker-alert-outline', tone: 'warning' },
  insight: { icon: 'lightbulb-on-outline', tone: 'primary' },
  document: { icon: 'presentation', tone: 'success' },
  system: { icon: 'cog-outline', tone: 'neutral' },
};

interface NotificationCardProps {
  notification: Notification;
  onOpen(): void;
  onMarkRead(): void;
}

export function NotificationCard({ notification, onOpen, onMarkRead }: NotificationCardProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { title, body } = useNotificationText(notification);
  const { icon, tone } = APPEARANCE[notification.type];
  const type = t(`notifications.types.${notification.type}`);

  const card = (
    <View
      testID="notification"
      className={joinClasses(
        'rounded-card border border-border',
        notification.read ? 'bg-background' : 'bg-card',
      )}
    >
      <Pressable role="button" onPress={onOpen} className="flex-row gap-3 p-4 active:opacity-70">
        <IconTile icon={icon} tone={tone} />
        <View className="flex-1">
          <View className="flex-row items-center gap-2">
            <Text variant="label" color={TONE_COLOR_NAMES[tone]} className="flex-1">
              {notification.read ? type : t('notifications.unreadType', { type })}
            </Text>
            <Text variant="secondary">{formatTime(notification.createdAt)}</Text>
          </View>
          <View className={notification.read ? undefined : 'pr-8'}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="secondary">{body}</Text>
          </View>
        </View>
      </Pressable>
      {!notification.read && (
        <View className="absolute bottom-1.5 right-1.5">
          <IconButton
            icon="check"
            accessibilityLabel={t('notifications.markOneRead', { title })}
            onPress={onMarkRead}
          />
        </View>
      )}
    </View>
  );
  return notification.read ? (
    card
  ) : (
    <SwipeRow
      recycleKey={notification.id}
      actions={[{ label: t('notifications.markRead'), icon: 'check', onPress: onMarkRead }]}
    >
      {card}
    </SwipeRow>
  );
}
