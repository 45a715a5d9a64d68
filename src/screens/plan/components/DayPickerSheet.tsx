import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceRow, DateField, Sheet, useToast } from '../../../components';
import { countFreeSlots, getDayStops, hasStopAt, selectPlan } from '../../../features/plan/stops';
import { useAppSelector, useToday } from '../../../hooks';
import { capitalizeFirst, useFormatters } from '../../../i18n';
import { listSevenDays, listWeekDates, type PlainDate } from '../../../utils/plainDates';

interface DayPickerSheetProps {
  title: string;
  subtitle?: string;
  accountId: string;
  /** A date in the week to list. The list has seven days, and starts no earlier than today. */
  weekDate?: PlainDate;
  /** Called only with a day that has room and no stop at `accountId`. */
  onSelect: (date: PlainDate) => void;
  onClose: () => void;
}

export function DayPickerSheet({
  accountId,
  weekDate,
  onSelect,
  ...sheetProps
}: DayPickerSheetProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const showToast = useToast();
  const plan = useAppSelector(selectPlan);
  const today = useToday();
  const [monday] = listWeekDates(weekDate ?? today);
  const dates = listSevenDays(monday > today ? monday : today);

  function findConflict(date: PlainDate): string | undefined {
    const stops = getDayStops(plan, date);
    if (hasStopAt(stops, accountId)) return t('plan.day.alreadyPlanned');
    return countFreeSlots(stops) === 0 ? t('plan.errors.day_full') : undefined;
  }

  function selectDate(date: PlainDate) {
    const conflict = findConflict(date);
    if (conflict) return showToast({ tone: 'warning', message: conflict });
    sheetProps.onClose();
    onSelect(date);
  }

  return (
    <Sheet isOpen {...sheetProps}>
      <View className="-my-2">
        {dates.map(date => (
          <ChoiceRow
            key={date}
            kind="radio"
            label={capitalizeFirst(formatDate(date, 'long'))}
            description={
              findConflict(date) ?? t('plan.stopCount', { count: getDayStops(plan, date).length })
            }
            isChecked={hasStopAt(getDayStops(plan, date), accountId)}
            isDisabled={findConflict(date) !== undefined}
            onPress={() => selectDate(date)}
          />
        ))}
      </View>
      <DateField
        label={t('plan.day.another')}
        value={null}
        minimumDate={today}
        onChange={selectDate}
      />
    </Sheet>
  );
}
