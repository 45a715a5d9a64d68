import { mdiCashMultiple, mdiCheckCircleOutline, mdiChartBar, mdiStorefrontOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import type { ReportQuery } from '../../../src/features/dashboards/view';
import {
  useGetSalesReportQuery,
  type AccountSalesRank,
  type BrandSales,
  type SalesFigures,
} from '../../../src/services/generatedApi';
import { BarCard } from '../components/BarCard';
import { BreakdownTable } from '../components/BreakdownTable';
import { Change } from '../components/Change';
import { ReportState } from '../components/ReportState';
import { Stat, StatDetail, StatRow } from '../components/Stat';
import { calculateChange } from '../measureFormats';
import { usePage } from '../PageContext';
import {
  CasesStat,
  DistributionStat,
  LastYearDetail,
  SalesTrendCard,
  useCasesLabel,
} from './salesCards';
import { useColumns } from './useColumns';

export function SalesReport({ query }: { query: ReportQuery }) {
  const { t } = useTranslation();
  const columns = useColumns();
  const result = useGetSalesReportQuery(query);
  return (
    <ReportState result={result}>
      {report => (
        <>
          <SalesStats totals={report.totals} />
          <SalesTrendCard report={report} span="full" />
          <RankingCard title={t('dashboards.cards.topBrands')} items={report.topBrands} />
          <RankingCard
            title={t('dashboards.cards.decliningBrands')}
            items={report.decliningBrands}
            isDecline
          />
          <RankingCard title={t('dashboards.cards.topAccounts')} items={report.topAccounts} />
          <RankingCard
            title={t('dashboards.cards.decliningAccounts')}
            items={report.decliningAccounts}
            isDecline
          />
          <BreakdownTable report={report} columns={columns.sales} />
        </>
      )}
    </ReportState>
  );
}

function SalesStats({ totals }: { totals: SalesFigures }) {
  const { t } = useTranslation();
  const { formatCases, formatCount, formatShortMoney } = usePage().formats;
  const renderLastYear = (value: string) => (
    <StatDetail value={value} label={t('dashboards.details.before')} />
  );
  return (
    <StatRow>
      <CasesStat totals={totals} detail={renderLastYear(formatCases(totals.lastYearCases))} />
      <Stat
        icon={mdiCashMultiple}
        tone="gold"
        label={t('dashboards.measures.amount')}
        value={formatShortMoney(totals.amount)}
      >
        <LastYearDetail value={totals.amount} lastYear={totals.lastYearAmount} />
        {renderLastYear(formatShortMoney(totals.lastYearAmount))}
      </Stat>
      <DistributionStat totals={totals} />
      <Stat
        icon={mdiStorefrontOutline}
        tone="primary"
        label={t('dashboards.measures.accountsBuying')}
        value={formatCount(totals.accountsBuying)}
      >
        <LastYearDetail value={totals.accountsBuying} lastYear={totals.lastYearAccountsBuying} />
        {renderLastYear(formatCount(totals.lastYearAccountsBuying))}
      </Stat>
    </StatRow>
  );
}

interface RankingCardProps {
  title: string;
  items: (BrandSales | AccountSalesRank)[];
  /** Shows the cases lost against last year in place of the cases sold. */
  isDecline?: boolean;
}

function RankingCard({ title, items, isDecline }: RankingCardProps) {
  const { t } = useTranslation();
  const { view, formats, palette, changeView, openAccount } = usePage();
  const bars = items.map(item => {
    const value = isDecline ? item.lastYearCases - item.cases : item.cases;
    const change = calculateChange(item.cases, item.lastYearCases);
    return {
      key: 'id' in item ? item.id : item.name,
      name: item.name,
      value,
      text: `${isDecline ? '−' : ''}${formats.formatCases(value)}`,
      detail: change !== null && <Change value={change} />,
      color: isDecline ? palette.decline : palette.accent,
      onClick: () =>
        'id' in item ? openAccount(item.id) : changeView({ ...view, brand: item.name }),
    };
  });
  return (
    <BarCard
      title={title}
      span="half"
      caption={useCasesLabel()}
      bars={bars}
      emptyIcon={isDecline ? mdiCheckCircleOutline : mdiChartBar}
      emptyText={t(isDecline ? 'dashboards.empty.decline' : 'dashboards.empty.sales')}
    />
  );
}
