import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Columns, EmptyState, Hero, QueryState, Screen, Text } from '../../components';
import { useRecord } from '../../hooks';
import { useFormatters } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { useGetAccountSalesQuery, type SalesSummary } from '../../services/generatedApi';
import { MissingAccountScreen } from '../accounts/MissingAccountScreen';
import { MonthlySales } from './MonthlySales';
import { ProductSalesList } from './ProductSalesList';
import { AmountStat, CasesStat } from './SalesStats';

function SalesDetails({ summary }: { summary: SalesSummary }) {
  const { t } = useTranslation();
  return (
    <Columns>
      <Column>
        <View className="flex-row flex-wrap gap-3">
          <CasesStat period={summary.recent} />
          <AmountStat period={summary.recent} />
        </View>
        <MonthlySales months={summary.months} />
      </Column>
      <Column>
        <ProductSalesList products={summary.products} />
        <Text variant="caption">{t('sales.definitions', { count: summary.recent.dayCount })}</Text>
      </Column>
    </Columns>
  );
}

export function AccountSalesScreen({ route }: ScreenProps<'AccountSales'>) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { accountId } = route.params;
  const account = useRecord('accounts', accountId);
  const query = useGetAccountSalesQuery({ accountId });
  const throughDate = query.currentData?.summary?.salesThroughDate;
  if (!account) return <MissingAccountScreen />;

  return (
    <Screen
      title={t('sales.title')}
      width="wide"
      hero={
        <Hero
          title={account.name}
          subtitle={throughDate && t('sales.throughDate', { date: formatDate(throughDate) })}
        />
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
