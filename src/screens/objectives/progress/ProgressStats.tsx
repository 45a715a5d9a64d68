import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatCard } from '../../../components';
import { getDoneRatio, type ProgressCounts } from '../../../features/objectives/progress';
import { useFormatters } from '../../../i18n';

export function ProgressStats({ total }: { total: ProgressCounts }) {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();
  const { accountCount, doneCount, failedCount } = total;
  return (
    <View className="flex-row flex-wrap gap-3">
      <StatCard
        icon="check"
        tone="success"
        label={t('objectives.status.done')}
        value={formatPercent(getDoneRatio(total))}
        details={[
          {
            label: t('objectives.accountsDone', {
              count: accountCount,
              done: formatNumber(doneCount),
              total: formatNumber(accountCount),
            }),
          },
        ]}
      />
      <StatCard
        icon="target"
        tone="gold"
        label={t('objectives.review.remaining')}
        value={formatNumber(accountCount - doneCount)}
        details={[
          {
            value: formatNumber(failedCount),
            label: t('objectives.review.failed', { count: failedCount }),
          },
        ]}
      />
    </View>
  );
}
