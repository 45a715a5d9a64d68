import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Text } from '../components';
import { useIsOnline, useRecords } from '../hooks';
import { useTheme } from '../theme';
import { useAppNavigation } from './hooks';

const MAX_BADGE_COUNT = 99;

export function HeaderStatus() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const unreadCount = useRecords('notifications').filter(notification => !notification.read).length;
  return (
    <View className="flex-row items-center gap-1 pl-2">
      <View
        className="h-2 w-2 rounded-full"
        style={{ backgroundColor: isOnline ? colors.onHeaderSuccess : colors.onHeaderWarning }}
      />
      <Text variant="captionStrong" color="onBrand" maxFontSizeMultiplier={1.2}>
        {t(isOnline ? 'common.online' : 'common.offline')}
      </Text>
      <View>
        <IconButton
          variant="header"
          icon="bell-outline"
          accessibilityLabel={
            unreadCount > 0
              ? t('common.navigation.unreadNotifications', { count: unreadCount })
              : t('common.navigation.notifications')
          }
          onPress={() => navigation.navigate('Notifications')}
        />
        {unreadCount > 0 && (
          <View
            aria-hidden
            pointerEvents="none"
            className="absolute right-0 top-1 h-[18px] min-w-[18px] items-center justify-center rounded-full border border-on-brand bg-danger-fill px-1"
          >
            <Text variant="tab" color="onBrand" allowFontScaling={false}>
              {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}
