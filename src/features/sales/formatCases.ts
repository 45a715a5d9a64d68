import type { TFunction } from 'i18next';
import type { Formatters } from '../../i18n';

/** Keeps two decimals below 0.1, so that a single bottle is not shown as 0 cases. */
export function formatCases(cases: number, t: TFunction, { formatNumber }: Formatters): string {
  const fractionDigits = Math.abs(cases) < 0.1 ? 2 : 1;
  const count = Number(cases.toFixed(fractionDigits));
  return t('sales.cases', { count, value: formatNumber(count, fractionDigits) });
}
