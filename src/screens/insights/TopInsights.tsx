import { useTranslation } from 'react-i18next';
import { EmptyState, SectionTitle } from '../../components';
import { useTopInsights } from '../../features/insights/useTopInsights';
import { useOpenSection } from '../../navigation';
import { InsightQueryState } from './InsightQueryState';
import { InsightRows } from './InsightRows';

const TOP_INSIGHT_COUNT = 5;

export function TopInsights() {
  const { t } = useTranslation();
  const openSection = useOpenSection();
  const query = useTopInsights(TOP_INSIGHT_COUNT);

  return (
    <>
      <SectionTitle
        title={t('insights.nextBestActions')}
        action={{
          label: t('common.actions.seeAll'),
          accessibilityLabel: t('insights.seeAllLabel'),
          onPress: () => openSection('Insights'),
        }}
      />
      <InsightQueryState query={query} isCompact>
        {({ items }) =>
          items.length > 0 ? (
            <InsightRows insights={items} hasAccountLink />
          ) : (
            <EmptyState isCompact icon="lightbulb-on-outline" title={t('insights.empty.title')} />
          )
        }
      </InsightQueryState>
    </>
  );
}
