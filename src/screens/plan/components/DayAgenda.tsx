import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, EmptyState, ListRow, SectionTitle } from '../../../components';
import { DragHandle } from '../../../components/SortableList';
import { measureStopsM } from '../../../features/plan/dayRoute';
import { MAX_STOPS_PER_DAY, type Stop } from '../../../features/plan/stops';
import { capitalizeFirst, useFormatters } from '../../../i18n';
import type { PlainDate } from '../../../utils/plainDates';
import { StopTile, useStopSummary } from '../stopAppearance';
import { DayNote } from './DayNote';
import { SortableStops } from './SortableStops';

export interface DayProps {
  date: PlainDate;
  stops: Stop[];
  onAdd: () => void;
  onOpenStop: (stopId: string) => void;
}

/** One day of the plan at phone width. */
export function DayAgenda({
  date,
  stops,
  hasStopList,
  onAdd,
  onOpenStop,
}: DayProps & { hasStopList: boolean }) {
  const { t } = useTranslation();
  const { formatDate, formatDistance } = useFormatters();
  const getSummary = useStopSummary();
  if (!hasStopList) return <DayNote date={date} />;

  const capacity = t('plan.day.capacity', { count: stops.length, max: MAX_STOPS_PER_DAY });
  const distance = t('plan.day.distance', { distance: formatDistance(measureStopsM(stops)) });
  const renderStop = (stop: Stop, index: number) => (
    <View testID="plan-stop" className="border-t border-border bg-card">
      <ListRow
        title={stop.account.name}
        subtitle={getSummary(stop)}
        leading={<StopTile stop={stop} index={index} />}
        actions={<DragHandle />}
        onPress={() => onOpenStop(stop.id)}
      />
    </View>
  );
  return (
    <>
      <DayNote date={date} />
      <SectionTitle
        title={capitalizeFirst(formatDate(date, 'weekday'))}
        caption={stops.length > 1 ? `${capacity} · ${distance}` : capacity}
      />
      {stops.length > 0 ? (
        <Card isPadded={false}>
          {/* The negative margin hides the first row's top border. */}
          <View className="-mt-px">
            <SortableStops key={date} stops={stops} gap={0} renderStop={renderStop} />
          </View>
        </Card>
      ) : (
        <EmptyState
          isCompact
          icon="calendar-blank-outline"
          title={t('plan.day.empty')}
          action={{ label: t('common.actions.add'), onPress: onAdd }}
        />
      )}
    </>
  );
}
