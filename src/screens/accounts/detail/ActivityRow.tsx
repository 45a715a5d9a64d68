import { ListRow, Text } from '../../../components';
import { useRecord } from '../../../hooks';
import { useFormatters } from '../../../i18n';
import type { ActivityItem } from './ActivityItem';

export function ActivityRow({ item }: { item: ActivityItem }) {
  const { formatDate, formatTime } = useFormatters();
  const user = useRecord('users', item.userId);
  // The year is left out: the Activity tab heads each month with it.
  const time = `${formatDate(item.occurredAt, 'short')}, ${formatTime(item.occurredAt)}`;
  return (
    <ListRow
      {...item.row}
      isTopAligned={!!item.text}
      subtitle={[time, user?.name].filter(Boolean).join(' · ')}
    >
      {!!item.text && (
        <Text selectable className="mt-1">
          {item.text}
        </Text>
      )}
    </ListRow>
  );
}
