import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, ListRow, Text } from '../../components';
import { useInsightText } from '../../features/insights/useInsightText';
import { useRecord } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import type { InsightRead } from '../../services/generatedApi';
import { InsightActions } from './InsightActions';
import { INSIGHT_STYLES } from './insightStyles';

interface InsightCardProps {
  insight: InsightRead;
  /** Names the account and links to it. */
  hasAccountLink?: boolean;
  className?: string;
}

export function InsightCard({ insight, hasAccountLink, className }: InsightCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const account = useRecord('accounts', insight.accountId);
  const { action, reason } = useInsightText()(insight);
  const score = t('insights.score', { score: Math.round(insight.score * 100) });
  const openAccount = () => navigation.navigate('AccountDetail', { accountId: insight.accountId });

  return (
    <Card isPadded={false} className={className} testID="insight-card">
      <ListRow
        {...INSIGHT_STYLES[insight.code]}
        overline={t(`insights.codes.${insight.code}`)}
        title={action}
        subtitle={hasAccountLink && account ? `${account.name} · ${score}` : score}
        onPress={hasAccountLink ? openAccount : undefined}
      />
      <View className="grow justify-between gap-3 px-4 pb-4">
        <Text>{reason}</Text>
        <InsightActions insight={insight} />
      </View>
    </Card>
  );
}
