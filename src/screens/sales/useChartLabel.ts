import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n';
import type { MonthSales } from '../../services/generatedApi';

/** Returns the monthly figures as a sentence for screen readers. */
export function useChartLabel(months: readonly MonthSales[]): string {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const values = months.map(
    ({ month, cases }) => `${formatDate(month, 'month')} ${formatNumber(cases, 1)}`,
  );
  return t('sales.chartLabel', { values: values.join(', ') });
}
