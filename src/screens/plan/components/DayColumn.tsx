import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconButton, joinClasses, Text } from '../../../components';
import { DragHandle } from '../../../components/SortableList';
import { measureStopsM } from '../../../features/plan/dayRoute';
import type { Stop } from '../../../features/plan/stops';
import { useFormatters } from '../../../i18n';
import { StopTile, useStopSummary } from '../stopAppearance';
import { DayNote } from './DayNote';
import type { DayProps } from './DayProps';
import { ShortestRouteButton } from './ShortestRouteButton';
import { SortableStops } from './SortableStops';

/** One of the seven columns of the plan on a tablet or desktop. */
export function DayColumn({ date, today, stops, scrollRef, onAdd, onOpenStop }: DayProps) {
  const { t } = useTranslation();
  const { formatDate, formatDistance } = useFormatters();
  const getSummary = useStopSummary(today);
  const isToday = date === today;
  const dayName = formatDate(date, 'long');

  const renderStop = (stop: Stop, index: number) => (
    <View testID="plan-stop" className="rounded-field border border-border bg-card">
      <View className="flex-row items-center justify-between pl-2">
        <StopTile stop={stop} index={index} today={today} />
        <DragHandle />
      </View>
      <Pressable
        role="button"
        onPress={() => onOpenStop(stop.id)}
        className="min-h-11 px-2 pb-2 active:opacity-60"
      >
        <Text variant="secondaryStrong" numberOfLines={3}>
          {stop.account.name}
        </Text>
        <Text variant="caption" numberOfLines={3}>
          {getSummary(stop)}
        </Text>
      </Pressable>
    </View>
  );
  return (
    <View
      role="group"
      aria-label={dayName}
      className={joinClasses(
        'flex-1 gap-1.5 rounded-2xl border p-1.5',
        isToday ? 'border-primary bg-primary/5' : 'border-border bg-card/50',
      )}
    >
      <View className="items-center py-1.5">
        <Text variant="label" color={isToday ? 'primary' : 'muted'}>
          {isToday ? t('plan.week.today') : formatDate(date, 'weekdayShort')}
        </Text>
        <Text variant="title">{formatDate(date, 'dayOfMonth')}</Text>
        <Text variant="caption">{t('plan.stopCount', { count: stops.length })}</Text>
        <Text variant="caption">
          {stops.length > 1 ? formatDistance(measureStopsM(stops)) : ' '}
        </Text>
      </View>
      <View className="flex-row flex-wrap justify-center gap-1">
        <IconButton
          variant="tinted"
          icon="plus"
          accessibilityLabel={t('plan.add.toDay', { day: dayName })}
          onPress={onAdd}
        />
        <ShortestRouteButton stops={stops} isCompact />
      </View>
      <DayNote date={date} isCompact />
      {stops.length > 0 && (
        <SortableStops items={stops} gap={6} renderItem={renderStop} scrollRef={scrollRef} />
      )}
    </View>
  );
}
