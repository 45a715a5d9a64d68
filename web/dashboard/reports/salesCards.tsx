import { mdiPackageVariantClosed, mdiStoreCheckOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { resolveCaseUnit } from '../../../src/features/dashboards/view';
import type { SalesFigures, SalesReport } from '../../../src/services/generatedApi';
import type { Span } from '../components/Card';
import { Change } from '../components/Change';
import { Stat, StatDetail } from '../components/Stat';
import { TrendCard } from '../components/TrendCard';
import { calculateChange } from '../measureFormats';
import { usePage } from '../PageContext';

export function useCasesLabel() {
  const { t } = useTranslation();
  return t(`dashboards.caseUnits.${resolveCaseUnit(usePage().view)}`);
}

export function LastYearDetail({ value, lastYear }: { value: number; lastYear: number }) {
  const { t } = useTranslation();
  const change = calculateChange(value, lastYear);
  return change === null ? (
    <StatDetail label={t('dashboards.details.noLastYear')} />
  ) : (
    <StatDetail value={<Change value={change} />} label={t('dashboards.details.vsLastYear')} />
  );
}

export function CasesStat({ totals, detail }: { totals: SalesFigures; detail: ReactNode }) {
  const { formats } = usePage();
  return (
    <Stat
      icon={mdiPackageVariantClosed}
      tone="success"
      label={useCasesLabel()}
      value={formats.formatCases(totals.cases)}
    >
      <LastYearDetail value={totals.cases} lastYear={totals.lastYearCases} />
      {detail}
    </Stat>
  );
}

export function DistributionStat({ totals }: { totals: SalesFigures }) {
  const { t } = useTranslation();
  const { formatCount } = usePage().formats;
  const { newPlacements, lostPlacements } = totals;
  return (
    <Stat
      icon={mdiStoreCheckOutline}
      tone="primary"
      label={t('dashboards.measures.pointsOfDistribution')}
      value={formatCount(totals.pointsOfDistribution)}
    >
      <StatDetail
        value={`${newPlacements ? '+' : ''}${formatCount(newPlacements)}`}
        label={t('dashboards.details.new', { count: newPlacements })}
      />
      <StatDetail
        value={`${lostPlacements ? '−' : ''}${formatCount(lostPlacements)}`}
        label={t('dashboards.details.lost', { count: lostPlacements })}
      />
    </Stat>
  );
}

interface SalesTrendCardProps {
  report: Pick<SalesReport, 'period' | 'salesTrend'>;
  span: Span;
}

export function SalesTrendCard({ report: { period, salesTrend }, span }: SalesTrendCardProps) {
  const { t } = useTranslation();
  const { formats, palette } = usePage();
  return (
    <TrendCard
      title={t(`dashboards.casesBy.${period.interval}`)}
      span={span}
      interval={period.interval}
      buckets={salesTrend}
      series={[
        {
          name: t('dashboards.thisYear'),
          shape: 'area',
          color: palette.accent,
          values: salesTrend.map(point => point.cases),
        },
        {
          name: t('dashboards.lastYear'),
          shape: 'dashed',
          color: palette.comparison,
          values: salesTrend.map(point => point.lastYearCases),
        },
      ]}
      emptyText={t(period.salesThroughDate ? 'dashboards.empty.sales' : 'dashboards.empty.import')}
      shadesUnfinishedBucket
      formatValue={formats.formatCases}
      formatAxisValue={formats.formatCompact}
    />
  );
}
