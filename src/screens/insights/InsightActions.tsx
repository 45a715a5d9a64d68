import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Tag } from '../../components';
import { useInsightText } from '../../features/insights/useInsightText';
import { useFormatters } from '../../i18n';
import type { InsightRead, InsightStatus } from '../../services/generatedApi';
import { AddToPlanSheet } from '../plan/AddToPlanSheet';
import { useInsightStatus } from './useInsightStatus';

interface InsightActionsProps {
  insight: InsightRead;
  onStatusSaved?: () => void;
}

const STATUS_BUTTONS = {
  new: { labelKey: 'insights.actions.reopen', variant: 'secondary' },
  done: { labelKey: 'insights.actions.done', variant: 'secondary' },
  dismissed: { labelKey: 'insights.actions.dismiss', variant: 'neutral' },
} as const;

export function InsightActions({ insight, onStatusSaved }: InsightActionsProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { action } = useInsightText()(insight);
  const { saveStatus, isSaving } = useInsightStatus(insight.id);
  const [isPlanning, setIsPlanning] = useState(false);

  function renderStatusButton(status: InsightStatus) {
    const { labelKey, variant } = STATUS_BUTTONS[status];
    return (
      <Button
        size="medium"
        variant={variant}
        label={t(labelKey)}
        accessibilityLabel={t('insights.actions.label', { verb: t(labelKey), action })}
        isDisabled={isSaving}
        onPress={async () => {
          if (await saveStatus(status)) onStatusSaved?.();
        }}
      />
    );
  }

  if (insight.status !== 'new') {
    const date = formatDate(insight.resolvedAt ?? insight.createdAt);
    return (
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Tag
          label={t(`insights.resolved.${insight.status}`, { date })}
          tone={insight.status === 'done' ? 'success' : 'neutral'}
        />
        {renderStatusButton('new')}
      </View>
    );
  }

  const planLabel = t('insights.actions.addToPlan');
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        size="medium"
        className="max-w-[240px] grow"
        label={planLabel}
        accessibilityLabel={t('insights.actions.label', { verb: planLabel, action })}
        onPress={() => setIsPlanning(true)}
      />
      {renderStatusButton('done')}
      {renderStatusButton('dismissed')}
      {isPlanning && (
        <AddToPlanSheet
          isOpen
          accountId={insight.accountId}
          note={action}
          onClose={() => setIsPlanning(false)}
        />
      )}
    </View>
  );
}
