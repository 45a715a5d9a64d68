import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryState, SectionTitle, Skeleton, StatCard } from '../../../components';
import { HEADLINE_VIEW, useTeamHeadline } from '../../../features/dashboards/useTeamHeadline';
import { useFormatters } from '../../../i18n';
import { useOpenSection } from '../../../navigation';
import type { OverviewFiguresRead } from '../../../services/generatedApi';
import { useBreakpoint } from '../../../theme';
import { useChangeDetail } from '../../sales/SalesStats';

function HeadlineStats({ totals, onOpen }: { totals: OverviewFiguresRead; onOpen: () => void }) {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();
  const { isMedium } = useBreakpoint();
  const casesChange = useChangeDetail(totals.cases, totals.lastYearCases);
  const formatRatio = (ratio: number | null) =>
    ratio === null ? t('common.noData') : formatPercent(ratio);
  const describeCount = (
    name: 'new' | 'lost' | 'accounts' | 'visits' | 'flagged',
    count: number,
  ) => ({
    value: formatNumber(count),
    label: t(`dashboards.details.${name}`, { count }),
  });
  const pairClassName = isMedium ? 'flex-1 flex-row gap-3' : 'flex-row flex-wrap gap-3';
  return (
    <View className={isMedium ? 'flex-row gap-3' : 'gap-3'}>
      <View className={pairClassName}>
        <StatCard
          label={t('dashboards.caseUnits.nine_litre')}
          icon="package-variant-closed"
          tone="success"
          value={formatNumber(totals.cases)}
          details={[
            casesChange
              ? { ...casesChange, label: t('sales.againstLastYear') }
              : { label: t('sales.noLastYear') },
          ]}
          onPress={onOpen}
        />
        <StatCard
          label={t('dashboards.measures.pointsOfDistribution')}
          icon="store-check-outline"
          value={formatNumber(totals.pointsOfDistribution)}
          details={[
            describeCount('new', totals.newPlacements),
            describeCount('lost', totals.lostPlacements),
          ]}
          onPress={onOpen}
        />
      </View>
      <View className={pairClassName}>
        <StatCard
          label={t('dashboards.measures.shareOfShelf')}
          icon="chart-donut"
          tone="gold"
          value={formatRatio(totals.shareOfShelf)}
          details={[describeCount('accounts', totals.photographedAccountCount)]}
          onPress={onOpen}
        />
        <StatCard
          label={t('dashboards.measures.visitsToPlan')}
          icon="map-marker-check-outline"
          value={formatRatio(totals.visitsToPlan)}
          details={[
            describeCount('visits', totals.visitCount),
            describeCount('flagged', totals.flaggedVisitCount),
          ]}
          onPress={onOpen}
        />
      </View>
    </View>
  );
}

/** Has the height of `HeadlineStats`, so that the sections below stay in position. */
function HeadlineSkeleton() {
  const { isMedium } = useBreakpoint();
  const card = <Skeleton className="h-32 flex-1 rounded-card" />;
  const row = (
    <View className="flex-row gap-3">
      {card}
      {card}
      {isMedium && card}
      {isMedium && card}
    </View>
  );
  return (
    <>
      {row}
      {!isMedium && row}
    </>
  );
}

export function TeamHeadline() {
  const { t } = useTranslation();
  const openSection = useOpenSection();
  const query = useTeamHeadline(useIsFocused());
  const openDashboards = () => openSection('Dashboards', HEADLINE_VIEW);
  return (
    <>
      <SectionTitle
        title={t('home.team.title')}
        action={{ label: t('home.team.open'), onPress: openDashboards }}
      />
      <QueryState
        query={query}
        isCompact
        offlineIcon="chart-box-outline"
        skeleton={<HeadlineSkeleton />}
      >
        {({ totals }) => <HeadlineStats totals={totals} onOpen={openDashboards} />}
      </QueryState>
    </>
  );
}
