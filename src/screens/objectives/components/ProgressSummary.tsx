import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar, Text } from '../../../components';
import { getDoneRatio, type ProgressCounts } from '../../../features/objectives/progress';
import { useFormatters } from '../../../i18n';

export function ProgressSummary({ counts }: { counts: ProgressCounts }) {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();
  const ratio = getDoneRatio(counts);
  return (
    <View className="gap-1.5">
      <ProgressBar
        progress={ratio}
        tone={ratio === 1 ? 'success' : 'primary'}
        accessibilityLabel={t('objectives.progress')}
      />
      <View className="flex-row gap-3">
        <Text variant="secondary" className="flex-1">
          {t('objectives.accountsDone', {
            count: counts.accountCount,
            done: formatNumber(counts.doneCount),
            total: formatNumber(counts.accountCount),
          })}
        </Text>
        <Text variant="secondaryStrong">{formatPercent(ratio)}</Text>
      </View>
    </View>
  );
}
