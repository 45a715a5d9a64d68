import type { Formatters } from '../../src/i18n/formatters';
import type { Currency } from '../../src/services/generatedApi';

/** Stands for a measure that has no value, which is different from zero. */
export const NO_VALUE = '—';

const COMPACT_AMOUNT_THRESHOLD = 100_000;
const WHOLE_CASES_THRESHOLD = 100;

/** Returns the change from `previous` as a fraction, or null if `previous` is not positive. */
export function calculateChange(value: number, previous: number): number | null {
  return previous > 0 ? value / previous - 1 : null;
}

/** Extends the app's formatters with the precision that each kind of measure is shown in. */
export function createMeasureFormats(formatters: Formatters, currency: Currency) {
  const { formatNumber, formatCompact, formatPercent } = formatters;
  const formatMoney = (amount: number) => formatters.formatMoney(amount, currency);
  return {
    ...formatters,
    formatMoney,
    formatCount: (count: number) => formatNumber(count),
    formatCases: (cases: number) =>
      formatNumber(cases, Math.abs(cases) < WHOLE_CASES_THRESHOLD ? 1 : 0),
    formatShortMoney: (amount: number) =>
      amount < COMPACT_AMOUNT_THRESHOLD
        ? formatMoney(amount)
        : formatMoney(0).replace('0', formatCompact(amount)),
    formatShare: (share: number | null) => (share === null ? NO_VALUE : formatPercent(share, 1)),
    formatRate: (rate: number | null) => (rate === null ? NO_VALUE : formatPercent(rate)),
  };
}

export type MeasureFormats = ReturnType<typeof createMeasureFormats>;
