import { useTranslation } from 'react-i18next';
import { EmptyState, Fade } from '../../components';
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
          items.map(insight => (
            <Fade key={insight.id}>
              <InsightCard insight={insight} />
            </Fade>
          ))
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
