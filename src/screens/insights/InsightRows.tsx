import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Sheet, Text, Card } from '../../components';
import { useInsightText } from '../../features/insights/useInsightText';
import { useRecordsById } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import type { InsightRead } from '../../services/generatedApi';
import { InsightActions } from './InsightActions';
import { INSIGHT_STYLES } from './insightStyles';

interface InsightRowsProps {
  insights: readonly InsightRead[];
  /** Names each insight's account and links to it. */
  hasAccountLink?: boolean;
}

/** Compact rows. Each opens a sheet with the insight's reason and controls. */
export function InsightRows({ insights, hasAccountLink }: InsightRowsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const accountsById = useRecordsById('accounts');
  const getText = useInsightText();
  const [selected, setSelected] = useState<InsightRead | null>(null);
  const closeSheet = () => setSelected(null);
  const getAccount = (insight: InsightRead) =>
    hasAccountLink ? accountsById[insight.accountId] : undefined;
  const selectedAccount = selected && getAccount(selected);

  return (
    <>
      <RowGroup>
        {insights.map(insight => {
          const { action, summary } = getText(insight);
          return (
            <ListRow
              key={insight.id}
              {...INSIGHT_STYLES[insight.code]}
              title={action}
              subtitle={[getAccount(insight)?.name, summary].filter(Boolean).join(' · ')}
              onPress={() => setSelected(insight)}
              testID="insight-row"
            />
          );
        })}
      </RowGroup>
      {selected && (
        <Sheet
          isOpen
          onClose={closeSheet}
          title={getText(selected).action}
          subtitle={t(`insights.codes.${selected.code}`)}
        >
          <Text>{getText(selected).reason}</Text>
          {selectedAccount && (
            <Card isPadded={false}>
              <ListRow
                icon="storefront-outline"
                title={selectedAccount.name}
                subtitle={t('insights.actions.openAccount')}
                onPress={() => {
                  closeSheet();
                  navigation.navigate('AccountDetail', { accountId: selectedAccount.id });
                }}
              />
            </Card>
          )}
          <InsightActions insight={selected} onStatusSaved={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
