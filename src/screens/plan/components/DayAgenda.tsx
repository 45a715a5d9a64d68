import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, EmptyState, ListRow, SectionTitle } from '../../../components';
import { DragHandle } from '../../../components/SortableList';
import { measureStopsM } from '../../../features/plan/dayRoute';
import { MAX_STOPS_PER_DAY, type Stop } from '../../../features/plan/stops';
import { capitalizeFirst, useFormatters } from '../../../i18n';
import { StopTile, useStopSummary } from '../stopAppearance';
import type { DayProps } from './DayProps';
import { SortableStops } from './SortableStops';

/** One day of the plan at phone width. */
export function DayAgenda({ date, today, stops, scrollRef, onAdd, onOpenStop }: DayProps) {
  const { t } = useTranslation();
  const { formatDate, formatDistance } = useFormatters();
  const getSummary = useStopSummary(today);

  const capacity = t('plan.day.capacity', { count: stops.length, max: MAX_STOPS_PER_DAY });
  const distance = t('plan.day.distance', { distance: formatDistance(measureStopsM(stops)) });
  const renderStop = (stop: Stop, index: number) => (
    <View testID="plan-stop" className="border-t border-border bg-card">
      <ListRow
        title={stop.account.name}
        subtitle={getSummary(stop)}
        leading={<StopTile stop={stop} index={index} today={today} />}
        actions={<DragHandle />}
        onPress={() => onOpenStop(stop.id)}
      />
    </View>
  );
  return (
    <>
      <SectionTitle
        title={capitalizeFirst(formatDate(date, 'weekday'))}
        caption={stops.length > 1 ? `${capacity} · ${distance}` : capacity}
      />
      {stops.length > 0 ? (
        <Card isPadded={false}>
          {/* The negative margin hides the first row's top border. */}
          <View className="-mt-px">
            <SortableStops
              key={date}
              items={stops}
              gap={0}
              renderItem={renderStop}
              scrollRef={scrollRef}
            />
          </View>
        </Card>
      ) : (
        <EmptyState
          icon="calendar-blank-outline"
          title={t('plan.day.empty')}
          message={t('plan.day.emptyMessage')}
          action={{ label: t('plan.add.title'), icon: 'plus', onPress: onAdd }}
        />
      )}
    </>
  );
}
