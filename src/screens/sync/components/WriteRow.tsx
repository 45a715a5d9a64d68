import moment from 'moment';

import { ListRow, Text } from '../../../components';
import { useFormatters } from '../../../i18n';
import type { QueuedWrite } from '../../../sync';
import type { Tone } from '../../../theme';
import { useWriteDescription } from '../useWriteDescription';

export function WriteRow({ write, tone }: { write: QueuedWrite; tone: Tone }) {
  const { formatDate, formatTime } = useFormatters();
  const { content, ...description } = useWriteDescription(write);
  const isToday = moment(write.createdAt).isSame(moment(), 'day');
  return (
    <ListRow
      {...description}
      subtitle={content}
      tone={tone}
      trailing={
        <Text variant="caption">
          {isToday ? formatTime(write.createdAt) : formatDate(write.createdAt)}
        </Text>
      }
    />
  );
}
