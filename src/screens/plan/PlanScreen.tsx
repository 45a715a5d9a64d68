import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';

import { Button, EmptyState, Fab, Screen } from '../../components';
import { getDayStops, selectPlan } from '../../features/plan/stops';
import { useAppSelector, useSyncRefresh, useToday } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { useBreakpoint } from '../../theme';
import { isPlainDate, listWeekDates, type PlainDate } from '../../utils/plainDates';
import { AddStopsSheet } from './AddStopsSheet';
import { DayAgenda } from './components/DayAgenda';
import { DayColumn } from './components/DayColumn';
import { DayNote } from './components/DayNote';
import { DayStrip } from './components/DayStrip';
import { ShortestRouteButton } from './components/ShortestRouteButton';
import { WeekHeader } from './components/WeekHeader';
import { WeekProgress } from './components/WeekProgress';
import { StopSheet } from './StopSheet';
import { useWeekCopy } from './useWeekCopy';

export function PlanScreen({ navigation, route }: ScreenProps<'Plan'>) {
  const { t } = useTranslation();
  const { isMedium: hasColumns } = useBreakpoint();
  const refreshRecords = useSyncRefresh();
  const today = useToday();
  const plan = useAppSelector(selectPlan);
  const scrollRef = useAnimatedRef<ScrollView>();
  const [addingDate, setAddingDate] = useState<PlainDate | null>(null);
  const [openStopId, setOpenStopId] = useState<string | null>(null);

  const selectedDate = isPlainDate(route.params?.date) ? route.params.date : today;
  const selectDate = (date: PlainDate) => navigation.setParams({ date });
  const weekDates = listWeekDates(selectedDate);
  const weekStops = weekDates.flatMap(date => getDayStops(plan, date));
  const selectedStops = getDayStops(plan, selectedDate);
  const { copyLastWeek, isCopying, reportSheet } = useWeekCopy(plan, weekDates, today);
  const openStop = weekStops.find(stop => stop.id === openStopId);
  const addToSelectedDay = () => setAddingDate(selectedDate);

  const getDayProps = (date: PlainDate) => ({
    date,
    today,
    scrollRef,
    stops: getDayStops(plan, date),
    onAdd: () => setAddingDate(date),
    onOpenStop: setOpenStopId,
  });

  const weekHeader = <WeekHeader selectedDate={selectedDate} today={today} onSelect={selectDate} />;
  const copyButton = (
    <Button
      variant="secondary"
      size="medium"
      icon="content-copy"
      label={t('plan.copy.action')}
      isLoading={isCopying}
      onPress={copyLastWeek}
      className={hasColumns ? undefined : 'grow'}
    />
  );
  const emptyWeek = weekStops.length === 0 && (
    <EmptyState
      icon="calendar-week-outline"
      title={t('plan.emptyWeek.title')}
      message={t('plan.emptyWeek.message')}
      action={{ label: t('plan.add.title'), icon: 'plus', onPress: addToSelectedDay }}
    />
  );

  return (
    <Screen
      title={t('plan.title')}
      width={hasColumns ? 'full' : 'narrow'}
      onRefresh={refreshRecords}
      scrollRef={scrollRef}
      fab={
        !hasColumns &&
        selectedStops.length > 0 && (
          <Fab accessibilityLabel={t('plan.add.title')} onPress={addToSelectedDay} />
        )
      }
    >
      {hasColumns ? (
        <>
          <View className="flex-row items-center justify-between gap-3">
            {weekHeader}
            <WeekProgress stops={weekStops} today={today} />
            {copyButton}
          </View>
          <View className={emptyWeek ? 'flex-row gap-1.5' : 'grow flex-row gap-1.5'}>
            {weekDates.map(date => (
              <DayColumn key={date} {...getDayProps(date)} />
            ))}
          </View>
        </>
      ) : (
        <>
          {weekHeader}
          <DayStrip plan={plan} selectedDate={selectedDate} today={today} onSelect={selectDate} />
          <View className="flex-row gap-2">
            {copyButton}
            <ShortestRouteButton stops={selectedStops} />
          </View>
          <DayNote date={selectedDate} />
          {!emptyWeek && <DayAgenda {...getDayProps(selectedDate)} />}
        </>
      )}
      {emptyWeek}
      {reportSheet}
      {addingDate && <AddStopsSheet date={addingDate} onClose={() => setAddingDate(null)} />}
      {openStop && <StopSheet stop={openStop} onClose={() => setOpenStopId(null)} />}
    </Screen>
  );
}
