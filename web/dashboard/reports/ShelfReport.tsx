import { mdiBottleWineOutline, mdiCameraOutline, mdiSwordCross } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import type { ReportQuery } from '../../../src/features/dashboards/view';
import {
  useGetShelfReportQuery,
  type ShelfReportRead as Report,
} from '../../../src/services/generatedApi';
import { BarCard } from '../components/BarCard';
import { BreakdownTable } from '../components/BreakdownTable';
import { ReportState } from '../components/ReportState';
import { CountDetail, Stat, StatDetail, StatRow } from '../components/Stat';
import { TrendCard } from '../components/TrendCard';
import { usePage } from '../PageContext';
import { ShareStat, SupplierShareCard, useShareName } from './shelfCards';
import { useColumns } from './useColumns';

export function ShelfReport({ query }: { query: ReportQuery }) {
  const columns = useColumns();
  const result = useGetShelfReportQuery(query);
  return (
    <ReportState result={result}>
      {report => (
        <>
          <ShelfStats report={report} />
          <ShareTrendCard report={report} />
          <SupplierShareCard report={report} />
          <BrandShareCard report={report} />
          <WeakestAccountsCard report={report} />
          <BreakdownTable report={report} columns={columns.shelf} />
        </>
      )}
    </ReportState>
  );
}

function ShelfStats({ report: { totals, suppliers } }: { report: Report }) {
  const { t } = useTranslation();
  const { formatCount, formatNumber, formatShare } = usePage().formats;
  const accountCount = totals.photographedAccountCount;
  const competitor = suppliers.find(supplier => supplier.isCompetitor);
  return (
    <StatRow>
      <ShareStat totals={totals} />
      <Stat
        icon={mdiBottleWineOutline}
        tone="success"
        label={t('dashboards.measures.facings')}
        value={formatCount(totals.facings)}
      >
        <CountDetail name="counted" count={totals.totalFacings} />
      </Stat>
      <Stat
        icon={mdiCameraOutline}
        tone="primary"
        label={t('dashboards.measures.accountsPhotographed')}
        value={formatCount(accountCount)}
      >
        <StatDetail
          value={formatNumber(accountCount && totals.facings / accountCount, 1)}
          label={t('dashboards.details.facingsEach')}
        />
      </Stat>
      <Stat
        icon={mdiSwordCross}
        tone="danger"
        label={t('dashboards.measures.topCompetitor')}
        value={competitor ? formatShare(competitor.share) : null}
      >
        <StatDetail label={competitor?.name ?? t('dashboards.details.noCompetitor')} />
      </Stat>
    </StatRow>
  );
}

function ShareTrendCard({ report: { period, shareTrend } }: { report: Report }) {
  const { t } = useTranslation();
  const { formats, palette } = usePage();
  return (
    <TrendCard
      title={t(`dashboards.shareBy.${period.interval}`)}
      span="wide"
      interval={period.interval}
      buckets={shareTrend}
      series={[
        {
          name: t('dashboards.measures.shareOfShelf'),
          shape: 'area',
          color: palette.accent,
          values: shareTrend.map(point => point.share),
        },
      ]}
      emptyText={t('dashboards.empty.trend')}
      formatValue={formats.formatShare}
      formatAxisValue={formats.formatRate}
    />
  );
}

function BrandShareCard({ report }: { report: Report }) {
  const { t } = useTranslation();
  const { view, formats, palette, changeView } = usePage();
  const getName = useShareName();
  return (
    <BarCard
      title={t('dashboards.cards.brandShare')}
      span="half"
      bars={report.brands.map(brand => ({
        key: getName(brand),
        name: getName(brand),
        value: brand.share,
        text: formats.formatShare(brand.share),
        color: brand.isCompetitor ? palette.comparison : palette.accent,
        onClick: () => changeView({ ...view, brand: brand.name }),
      }))}
      emptyIcon={mdiBottleWineOutline}
      emptyText={t('dashboards.empty.brands')}
    />
  );
}

function WeakestAccountsCard({ report }: { report: Report }) {
  const { t } = useTranslation();
  const { formats, palette, openAccount } = usePage();
  return (
    <BarCard
      title={t('dashboards.cards.weakestAccounts')}
      span="half"
      caption={t('dashboards.measures.facings')}
      maximum={1}
      bars={report.weakestAccounts.map(({ id, name, facings, totalFacings }) => ({
        key: id,
        name,
        value: facings / totalFacings,
        text: formats.formatShare(facings / totalFacings),
        detail: t('dashboards.partOfTotal', {
          part: formats.formatCount(facings),
          total: formats.formatCount(totalFacings),
        }),
        color: palette.decline,
        onClick: () => openAccount(id),
      }))}
      emptyIcon={mdiCameraOutline}
      emptyText={t('dashboards.empty.accounts')}
    />
  );
}
