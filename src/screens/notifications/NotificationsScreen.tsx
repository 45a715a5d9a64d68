import moment from 'moment';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  CONTENT_WIDTH_CLASSES,
  EmptyState,
  IconButton,
  joinClasses,
  Screen,
  Text,
  useRefreshControl,
  VirtualList,
} from '../../components';
import {
  filterNotifications,
  NO_FILTER,
  type Notification,
} from '../../features/notifications/notificationFilter';
import { buildMarkReadWrites } from '../../features/notifications/notificationWrites';
import { useEnqueueWrite, useRecords, useSyncRefresh } from '../../hooks';
import { useFormatters } from '../../i18n';
import { NotificationCard } from './components/NotificationCard';
import { NotificationFilters } from './components/NotificationFilters';
import { useOpenSubject } from './useOpenSubject';

function DayHeading({ date }: { date: string }) {
  const { formatDate, formatRelativeDay } = useFormatters();
  const isRecent = moment(date).isSameOrAfter(moment().subtract(1, 'day'), 'day');
  return (
    <Text role="heading" variant="label" className="pb-3">
      {isRecent ? formatRelativeDay(date) : formatDate(date, 'long')}
    </Text>
  );
}

export function NotificationsScreen() {
  const { t } = useTranslation();
  const enqueueWrite = useEnqueueWrite();
  const openSubject = useOpenSubject();
  const refreshControl = useRefreshControl(useSyncRefresh());
  const notifications = useRecords('notifications');
  const [filter, setFilter] = useState(NO_FILTER);
  const rows = useMemo(() => filterNotifications(notifications, filter), [notifications, filter]);
  const unreadNotifications = notifications.filter(notification => !notification.read);

  const markRead = (targets: Notification[]) => {
    const ids = targets.filter(notification => !notification.read).map(({ id }) => id);
    buildMarkReadWrites(ids).forEach(enqueueWrite);
  };
  const startsDay = (index: number) =>
    index === 0 || !moment(rows[index].createdAt).isSame(rows[index - 1].createdAt, 'day');

  return (
    <Screen
      title={t('notifications.title')}
      isScrollable={false}
      actions={
        <IconButton
          variant="header"
          icon="check-all"
          accessibilityLabel={t('notifications.markAllRead')}
          isDisabled={unreadNotifications.length === 0}
          onPress={() => markRead(unreadNotifications)}
        />
      }
    >
      {notifications.length > 0 && (
        <View className={joinClasses('px-4 pb-3 pt-4', CONTENT_WIDTH_CLASSES.narrow)}>
          <NotificationFilters
            unreadNotifications={unreadNotifications}
            filter={filter}
            onChange={setFilter}
          />
        </View>
      )}
      {rows.length > 0 ? (
        <VirtualList
          data={rows}
          keyExtractor={notification => notification.id}
          refreshControl={refreshControl}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item, index }) => (
            <View className={joinClasses('px-4 pb-3', CONTENT_WIDTH_CLASSES.narrow)}>
              {startsDay(index) && <DayHeading date={item.createdAt} />}
              <NotificationCard
                notification={item}
                onMarkRead={() => markRead([item])}
                onOpen={() => {
                  markRead([item]);
                  openSubject(item);
                }}
              />
            </View>
          )}
        />
      ) : notifications.length > 0 ? (
        <EmptyState
          icon="filter-outline"
          title={t('notifications.noMatchTitle')}
          message={t('notifications.noMatchMessage')}
          action={{
            label: t('notifications.clearFilters'),
            variant: 'secondary',
            onPress: () => setFilter(NO_FILTER),
          }}
        />
      ) : (
        <EmptyState
          icon="bell-check-outline"
          title={t('notifications.emptyTitle')}
          message={t('notifications.emptyMessage')}
        />
      )}
    </Screen>
  );
}
