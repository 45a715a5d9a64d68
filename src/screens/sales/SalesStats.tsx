import { useTranslation } from 'react-i18next';
import { StatCard, type StatDetail } from '../../components';
import { computeChange } from '../../features/sales/salesMeasures';
import { useOrg } from '../../hooks';
import { useFormatters } from '../../i18n';
import type { PeriodSales } from '../../services/generatedApi';

export function useChangeDetail(current: number, previous: number): StatDetail | undefined {
  const { formatPercent } = useFormatters();
  const change = computeChange(current, previous);
  if (change === null) return undefined;
  const isFlat = Math.abs(change) < 0.005;
  const trend = change > 0 ? 'up' : 'down';
  return { value: formatPercent(Math.abs(change)), trend: isFlat ? undefined : trend };
}

export function CasesStat({ period, onPress }: { period: PeriodSales; onPress?: () => void }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const change = useChangeDetail(period.cases, period.lastYearCases);
  const products = {
    value: formatNumber(period.productCount),
    label: t('sales.products', { count: period.productCount }),
  };
  return (
    <StatCard
      label={t('sales.recentCases', { count: period.dayCount })}
      value={formatNumber(period.cases, period.cases < 100 ? 1 : 0)}
      icon="package-variant-closed"
      tone="success"
      details={change ? [change, products] : [products]}
      onPress={onPress}
    />
  );
}

export function AmountStat({ period }: { period: PeriodSales }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { currency } = useOrg();
  const change = useChangeDetail(period.amount, period.lastYearAmount);
  return (
    <StatCard
      label={t('sales.recentAmount', { count: period.dayCount })}
      value={formatMoney(period.amount, currency)}
      icon="cash-multiple"
      tone="gold"
      details={[
        change
          ? { ...change, label: t('sales.againstLastYear') }
          : { label: t('sales.noLastYear') },
      ]}
    />
  );
}
