import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tag } from '../../../components';
import { getStopStatus, type Stop } from '../../../features/plan/stops';
import type { PlainDate } from '../../../utils/plainDates';

const STATUS_TAGS = [
  { status: 'visited', tone: 'success' },
  { status: 'missed', tone: 'warning' },
  { status: 'upcoming', tone: 'primary' },
] as const;

/** Counts the week's stops by status. */
export function WeekProgress({ stops, today }: { stops: Stop[]; today: PlainDate }) {
  const { t } = useTranslation();
  return (
    <View className="flex-1 flex-row flex-wrap gap-1.5">
      {STATUS_TAGS.map(({ status, tone }) => {
        const count = stops.filter(stop => getStopStatus(stop, today) === status).length;
        return (
          count > 0 && <Tag key={status} tone={tone} label={t(`plan.week.${status}`, { count })} />
        );
      })}
    </View>
  );
}
