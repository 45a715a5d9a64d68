import { useTranslation } from 'react-i18next';
import { SectionTitle } from '../../components';
import { useListInsightsQuery } from '../../services/generatedApi';
import type { VisitProps } from '../visits/VisitTask';
import { InsightQueryState } from './InsightQueryState';
import { InsightRows } from './InsightRows';

export function VisitTalkingPoints({ account }: VisitProps) {
  const { t } = useTranslation();
  const query = useListInsightsQuery({ accountId: account.id });
  // The rep is at the account, so an overdue visit is nothing to talk about.
  const insights = query.currentData?.items.filter(insight => insight.code !== 'visit_overdue');
  if (insights?.length === 0) return null;

  return (
    <>
      <SectionTitle title={t('insights.talkAbout')} />
      <InsightQueryState query={query} isCompact>
        {() => insights && <InsightRows insights={insights} />}
      </InsightQueryState>
    </>
  );
}
