import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipRow, SelectChip } from '../../../components';
import {
  NOTIFICATION_TYPES,
  type Notification,
  type NotificationFilter,
  type Period,
} from '../../../features/notifications/notificationFilter';

const PERIODS: Period[] = ['today', 'week', 'month'];

interface NotificationFiltersProps {
  unreadNotifications: Notification[];
  filter: NotificationFilter;
  onChange(filter: NotificationFilter): void;
}

export function NotificationFilters({
  unreadNotifications,
  filter,
  onChange,
}: NotificationFiltersProps) {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <ChipRow>
        <Chip
          label={t('common.all')}
          count={unreadNotifications.length}
          isSelected={filter.type === null}
          onPress={() => onChange({ ...filter, type: null })}
        />
        {NOTIFICATION_TYPES.map(type => (
          <Chip
            key={type}
            label={t(`notifications.types.${type}`)}
            count={unreadNotifications.filter(notification => notification.type === type).length}
            isSelected={filter.type === type}
            onPress={() => onChange({ ...filter, type })}
          />
        ))}
      </ChipRow>
      <ChipRow>
        <Chip
          label={t('notifications.unreadOnly')}
          isSelected={filter.isUnreadOnly}
          onPress={() => onChange({ ...filter, isUnreadOnly: !filter.isUnreadOnly })}
        />
        <SelectChip
          label={t('notifications.date')}
          emptyLabel={t('notifications.anyDate')}
          options={PERIODS.map(value => ({ value, label: t(`notifications.periods.${value}`) }))}
          value={filter.period}
          onChange={period => onChange({ ...filter, period })}
        />
      </ChipRow>
    </View>
  );
}
