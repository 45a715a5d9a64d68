import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components';
import { useListInsightsQuery } from '../../services/generatedApi';
import type { AccountProps } from '../accounts/detail/AccountProps';
import { InsightCard } from './InsightCard';
import { InsightQueryState } from './InsightQueryState';

export function AccountInsightsTab({ account }: AccountProps) {
  const { t } = useTranslation();
  const query = useListInsightsQuery({ accountId: account.id });

  return (
    <InsightQueryState query={{ ...query, data: query.currentData }}>
      {({ items }) =>
        items.length > 0 ? (
          items.map(insight => <InsightCard key={insight.id} insight={insight} />)
        ) : (
          <EmptyState
            icon="lightbulb-on-outline"
            title={t(account.lastVisitAt ? 'insights.empty.accountTitle' : 'insights.empty.title')}
            message={t('insights.empty.accountMessage')}
          />
        )
      }
    </InsightQueryState>
  );
}
