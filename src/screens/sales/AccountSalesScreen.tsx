import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, Hero, QueryState, Screen, Text } from '../../components';
import { useRecord } from '../../hooks';
import { useFormatters } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { useGetAccountSalesQuery, type SalesSummary } from '../../services/generatedApi';
import { useBreakpoint } from '../../theme';
import { MonthlySales } from './MonthlySales';
import { ProductSalesList } from './ProductSalesList';
import { AmountStat, CasesStat } from './SalesStats';

function SalesDetails({ summary }: { summary: SalesSummary }) {
  const { t } = useTranslation();
  const { isWide } = useBreakpoint();
  const columnClassName = isWide ? 'flex-1 gap-3' : 'gap-3';
  return (
    <View className={isWide ? 'flex-row items-start gap-6' : 'gap-3'}>
      <View className={columnClassName}>
        <View className="flex-row flex-wrap gap-3">
          <CasesStat period={summary.recent} />
          <AmountStat period={summary.recent} />
        </View>
        <MonthlySales months={summary.months} />
      </View>
      <View className={columnClassName}>
        <ProductSalesList products={summary.products} />
        <Text variant="caption">{t('sales.definitions', { count: summary.recent.dayCount })}</Text>
      </View>
    </View>
  );
}

export function AccountSalesScreen({ route }: ScreenProps<'AccountSales'>) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { accountId } = route.params;
  const account = useRecord('accounts', accountId);
  const query = useGetAccountSalesQuery({ accountId });
  const throughDate = query.currentData?.summary?.salesThroughDate;

  return (
    <Screen
      title={t('sales.title')}
      width="wide"
      hero={
        account && (
          <Hero
            title={account.name}
            subtitle={throughDate && t('sales.throughDate', { date: formatDate(throughDate) })}
          />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryState query={query} offlineIcon="chart-bar">
        {({ summary }) =>
          summary ? (
            <SalesDetails summary={summary} />
          ) : (
            <EmptyState
              icon="chart-bar"
              title={t('sales.emptyTitle')}
              message={t('sales.emptyMessage')}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
