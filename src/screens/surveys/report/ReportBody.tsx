import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, StatCard } from '../../../components';
import { useFormatters } from '../../../i18n';
import type { SurveyReport } from '../../../services/generatedApi';
import { useBreakpoint } from '../../../theme';
import { BreakdownCard } from './BreakdownCard';

export function ReportBody({ report }: { report: SurveyReport }) {
  const { responseCount, repCount, accountCount, eligibleAccountCount, lastSubmittedAt } = report;
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const columnIndexes = useBreakpoint().isMedium ? [0, 1] : [0];
  if (lastSubmittedAt === null) {
    return (
      <EmptyState
        icon="chart-bar"
        title={t('surveys.report.noResponsesTitle')}
        message={t('surveys.report.noResponsesMessage')}
      />
    );
  }
  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <StatCard
          icon="clipboard-check-outline"
          label={t('surveys.report.responses')}
          value={formatNumber(responseCount)}
          details={[
            { value: formatNumber(repCount), label: t('surveys.report.reps', { count: repCount }) },
            { label: t('surveys.report.latest', { date: formatDate(lastSubmittedAt) }) },
          ]}
        />
        <StatCard
          icon="store-outline"
          tone="gold"
          label={t('surveys.report.accounts')}
          value={formatNumber(accountCount)}
          details={[
            { label: t('surveys.report.eligible', { total: formatNumber(eligibleAccountCount) }) },
          ]}
        />
      </View>
      <View className="flex-row items-start gap-3">
        {columnIndexes.map(columnIndex => (
          <View key={columnIndex} className="flex-1 gap-3">
            {report.questions
              .filter((_breakdown, index) => index % columnIndexes.length === columnIndex)
              .map(breakdown => (
                <BreakdownCard key={breakdown.question.id} breakdown={breakdown} />
              ))}
          </View>
        ))}
      </View>
    </>
  );
}
