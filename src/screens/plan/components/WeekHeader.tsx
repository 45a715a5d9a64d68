import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton, Text } from '../../../components';
import { useFormatters } from '../../../i18n';
import { addDays, DAYS_PER_WEEK, listWeekDates, type PlainDate } from '../../../utils/plainDates';

export interface DateSelectionProps {
  selectedDate: PlainDate;
  today: PlainDate;
  onSelect: (date: PlainDate) => void;
}

export function WeekHeader({ selectedDate, today, onSelect }: DateSelectionProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const weekDates = listWeekDates(selectedDate);
  const [monday] = weekDates;

  function changeWeek(weekOffset: number) {
    const dates = listWeekDates(addDays(monday, weekOffset * DAYS_PER_WEEK));
    onSelect(dates.includes(today) ? today : dates[0]);
  }

  return (
    <View className="-mx-2 -my-1.5 flex-row items-center justify-between gap-1">
      <IconButton
        icon="chevron-left"
        accessibilityLabel={t('plan.week.previous')}
        onPress={() => changeWeek(-1)}
      />
      <View className="shrink flex-row flex-wrap items-center justify-center gap-x-3">
        <Text role="heading" variant="section">
          {`${formatDate(monday, 'short')} – ${formatDate(weekDates[DAYS_PER_WEEK - 1])}`}
        </Text>
        {!weekDates.includes(today) && (
          <Button variant="text" label={t('plan.week.today')} onPress={() => onSelect(today)} />
        )}
      </View>
      <IconButton
        icon="chevron-right"
        accessibilityLabel={t('plan.week.next')}
        onPress={() => changeWeek(1)}
      />
    </View>
  );
}
