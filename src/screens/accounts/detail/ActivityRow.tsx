import { ListRow, Text } from '../../../components';
import { useRecord } from '../../../hooks';
import { useFormatters } from '../../../i18n';
import type { ActivityItem } from './ActivityItem';

export function ActivityRow({ item }: { item: ActivityItem }) {
  const { formatDateTime } = useFormatters();
  const user = useRecord('users', item.userId);
  return (
    <ListRow
      {...item.row}
      isTopAligned={!!item.text}
      subtitle={[formatDateTime(item.occurredAt), user?.name].filter(Boolean).join(' · ')}
    >
      {!!item.text && (
        <Text selectable className="mt-1">
          {item.text}
        </Text>
      )}
    </ListRow>
  );
}
