import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart, Button, Card, QueryState, Skeleton, StatCard, Tag } from '../../components';
import { countProductFlags } from '../../features/sales/salesMeasures';
import { useFormatters } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useGetAccountSalesQuery, type SalesSummary } from '../../services/generatedApi';
import type { AccountProps } from '../accounts/detail/AccountProps';
import { PRODUCT_FLAG_TONES } from './productFlagTones';
import { CasesStat } from './SalesStats';
import { useChartLabel } from './useChartLabel';

interface AccountSalesOverviewProps extends AccountProps {
  /** The stat card that shares a row with the sales figure. */
  shelfStat: ReactNode;
}

function MonthlyCasesCard({ summary, onOpen }: { summary: SalesSummary; onOpen: () => void }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <Card
      title={t('sales.chartTitle')}
      caption={t('sales.throughDate', { date: formatDate(summary.salesThroughDate) })}
    >
      <BarChart
        bars={summary.months.map(({ month, cases }) => ({
          label: formatDate(month, 'monthNarrow'),
          value: cases,
        }))}
        highlightedIndex={summary.months.length - 1}
        accessibilityLabel={useChartLabel(summary.months)}
        height={124}
      />
      <View className="-my-2.5 flex-row flex-wrap items-center gap-x-1.5">
        {countProductFlags(summary.products).map(({ flag, count }) => (
          <Tag
            key={flag}
            label={t(`sales.${flag}Count`, { count })}
            tone={PRODUCT_FLAG_TONES[flag]}
          />
        ))}
        <Button
          variant="text"
          label={t('sales.openDetails')}
          onPress={onOpen}
          className="ml-auto"
        />
      </View>
    </Card>
  );
}

export function AccountSalesOverview({ account, shelfStat }: AccountSalesOverviewProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useGetAccountSalesQuery({ accountId: account.id });
  const summary = query.currentData?.summary;
  const openDetails = () => navigation.navigate('AccountSales', { accountId: account.id });

  function renderCasesStat() {
    if (summary) return <CasesStat period={summary.recent} onPress={openDetails} />;
    if (!query.currentData && !query.error)
      return <Skeleton className="h-32 flex-1 rounded-card" />;
    return (
      <StatCard
        label={t('sales.casesLabel')}
        value="–"
        icon="package-variant-closed"
        tone="success"
        details={[{ label: t(query.currentData ? 'sales.emptyTitle' : 'sales.notLoaded') }]}
        onPress={openDetails}
      />
    );
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        {renderCasesStat()}
        {shelfStat}
      </View>
      <QueryState
        query={{ ...query, data: query.currentData }}
        skeleton={<Skeleton className="h-52 rounded-card" />}
        offlineIcon="chart-bar"
        isCompact
      >
        {() => summary && <MonthlyCasesCard summary={summary} onOpen={openDetails} />}
      </QueryState>
    </>
  );
}
