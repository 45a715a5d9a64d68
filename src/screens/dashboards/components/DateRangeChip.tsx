import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Chip, FormDateField, OptionSheet, Sheet } from '../../../components';
import {
  dateRangeSchema,
  EARLIEST_DATE,
  LATEST_DATE,
  type DateRange,
} from '../../../features/dashboards/dateRangeSchema';
import {
  DEFAULT_RANGE,
  getToday,
  RANGE_NAMES,
  resolveDates,
  type RangeName,
} from '../../../features/dashboards/view';
import { useFormatters } from '../../../i18n';
import type { ViewControlProps } from './ViewControlProps';

export function DateRangeChip({ view, onChange }: ViewControlProps) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const [isListOpen, setIsListOpen] = useState(false);
  const [isFormOpen, setIsFormOpen] = useState(false);
  const range = view.range ?? DEFAULT_RANGE;
  const dates = resolveDates(view, getToday());

  function selectRange(name: RangeName) {
    if (name === 'custom') {
      setIsFormOpen(true);
    } else {
      onChange({ ...view, range: name, startDate: undefined, endDate: undefined });
    }
  }

  function applyDates(customDates: DateRange) {
    setIsFormOpen(false);
    onChange({ ...view, ...customDates, range: 'custom' });
  }

  return (
    <>
      <Chip
        label={
          range === 'custom'
            ? formatDateRange(dates.startDate, dates.endDate)
            : t(`dashboards.ranges.${range}`)
        }
        trailingIcon="chevron-down"
        isSelected={range !== DEFAULT_RANGE}
        onPress={() => setIsListOpen(true)}
      />
      <OptionSheet
        isOpen={isListOpen}
        onClose={() => setIsListOpen(false)}
        title={t('dashboards.dates.title')}
        options={RANGE_NAMES.map(value => ({ value, label: t(`dashboards.ranges.${value}`) }))}
        selectedValues={[range]}
        onSelect={selectRange}
      />
      {isFormOpen && (
        <DateRangeSheet dates={dates} onApply={applyDates} onClose={() => setIsFormOpen(false)} />
      )}
    </>
  );
}

interface DateRangeSheetProps {
  dates: DateRange;
  onApply(dates: DateRange): void;
  onClose(): void;
}

function DateRangeSheet({ dates, onApply, onClose }: DateRangeSheetProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(dateRangeSchema),
    defaultValues: dates,
  });
  const fieldProps = { control, minimumDate: EARLIEST_DATE, maximumDate: LATEST_DATE };
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('dashboards.ranges.custom')}
      footer={
        <Button
          label={t('dashboards.dates.apply')}
          onPress={handleSubmit(onApply)}
          className="flex-1"
        />
      }
    >
      <FormDateField {...fieldProps} name="startDate" label={t('dashboards.dates.start')} />
      <FormDateField {...fieldProps} name="endDate" label={t('dashboards.dates.end')} />
    </Sheet>
  );
}
