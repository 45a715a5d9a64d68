import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { joinClasses, Text } from '../../../components';
import { getDayStops, type Plan } from '../../../features/plan/stops';
import { useFormatters } from '../../../i18n';
import { listWeekDates } from '../../../utils/plainDates';
import type { DateSelectionProps } from './WeekHeader';

export function DayStrip({
  plan,
  selectedDate,
  today,
  onSelect,
}: DateSelectionProps & { plan: Plan }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <View role="tablist" className="flex-row gap-1">
      {listWeekDates(selectedDate).map(date => {
        const count = getDayStops(plan, date).length;
        const isSelected = date === selectedDate;
        const detailColor = isSelected ? 'onBrand' : 'muted';
        return (
          <Pressable
            key={date}
            role="tab"
            aria-selected={isSelected}
            aria-label={`${formatDate(date, 'long')}, ${t('plan.stopCount', { count })}`}
            onPress={() => onSelect(date)}
            className={joinClasses(
              'flex-1 items-center rounded-2xl border py-2 active:opacity-70',
              isSelected ? 'bg-brand' : 'bg-card',
              isSelected || date === today ? 'border-brand' : 'border-border',
            )}
          >
            <Text variant="caption" color={detailColor} maxFontSizeMultiplier={1.2}>
              {formatDate(date, 'weekdayShort')}
            </Text>
            <Text
              variant="section"
              color={isSelected ? 'onBrand' : 'foreground'}
              maxFontSizeMultiplier={1.2}
            >
              {formatDate(date, 'dayOfMonth')}
            </Text>
            <Text variant="tab" color={detailColor} numberOfLines={1} maxFontSizeMultiplier={1}>
              {count > 0 ? t('plan.shortStopCount', { count }) : '–'}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
