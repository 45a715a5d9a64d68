import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, Tag, Text, type ListRowProps } from '../../../components';
import type { Execution } from '../../../features/objectives/objectives';
import { useRecord } from '../../../hooks';
import { useFormatters } from '../../../i18n';
import { EvidenceThumbnail } from '../../photos';
import type { AccountObjective } from '../useObjectives';
import { EVIDENCE_ICONS, useObjectiveText } from '../useObjectiveText';

const STATUS_APPEARANCE = {
  done: { icon: 'check', tone: 'success' },
  failed: { icon: 'close', tone: 'danger' },
} as const;

interface ExecutionRowProps extends Pick<ListRowProps, 'title' | 'onPress'> {
  execution: Execution;
}

/** An execution with its evidence: the photo or the value, and the reason for a failure. */
export function ExecutionRow({ execution, title, onPress }: ExecutionRowProps) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const rep = useRecord('users', execution.userId);
  const { status, value, photoId, reason } = execution;
  const { icon, tone } = STATUS_APPEARANCE[status];
  const isYesOrNo = value === 'yes' || value === 'no';
  const valueLabel = isYesOrNo ? t(`common.${value}`) : value && formatNumber(Number(value), 4);
  return (
    <ListRow
      title={title}
      subtitle={[rep?.name, formatDate(execution.executedAt)].filter(Boolean).join(' · ')}
      icon={icon}
      tone={tone}
      onPress={onPress}
      actions={
        photoId && (
          <EvidenceThumbnail
            photoId={photoId}
            label={t('photos.field.photoOf', { label: title })}
            className="h-16 w-16 rounded-field"
          />
        )
      }
    >
      <View className="mt-1 flex-row flex-wrap gap-1.5">
        <Tag tone={tone} label={t(`objectives.status.${status}`)} />
        {!!valueLabel && <Tag label={t('objectives.recordedValue', { value: valueLabel })} />}
      </View>
      {!!reason && (
        <Text variant="secondary" color="foreground" className="mt-1">
          {reason}
        </Text>
      )}
    </ListRow>
  );
}

/** An objective at one account: open, or with its latest execution. */
export function AccountObjectiveRow({
  item: { objective, execution },
  onPress,
}: {
  item: AccountObjective;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const { evidenceLabel, schedule } = useObjectiveText(objective);
  if (execution) {
    return <ExecutionRow title={objective.title} execution={execution} onPress={onPress} />;
  }
  return (
    <ListRow
      title={objective.title}
      subtitle={`${evidenceLabel} · ${schedule}`}
      icon={EVIDENCE_ICONS[objective.evidence]}
      tone="gold"
      trailing={<Tag tone="warning" label={t('objectives.status.open')} />}
      onPress={onPress}
    />
  );
}
