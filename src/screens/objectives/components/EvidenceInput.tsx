import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceRow, Field, TextField } from '../../../components';
import type { ExecutionDraft } from '../../../features/objectives/executions';
import type { Objective } from '../../../features/objectives/objectives';
import { useFormatters } from '../../../i18n';
import { EvidencePhotoField } from '../../photos';

interface EvidenceInputProps {
  objective: Objective;
  accountId: string;
  draft: ExecutionDraft;
  error: string | undefined;
  onChange: (changes: Partial<ExecutionDraft>) => void;
  onSubmitEditing: () => void;
}

export function EvidenceInput({
  objective,
  accountId,
  draft,
  error,
  onChange,
  onSubmitEditing,
}: EvidenceInputProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { evidence, target } = objective;
  const label = t(`objectives.execution.labels.${evidence}`);
  switch (evidence) {
    case 'photo':
      return (
        <Field label={label} error={error}>
          <EvidencePhotoField
            accountId={accountId}
            label={objective.title}
            value={draft.photoId}
            onChange={photoId => onChange({ photoId })}
            hasError={!!error}
          />
        </Field>
      );
    case 'yes_no':
      return (
        <Field label={label} error={error}>
          <View role="radiogroup" aria-label={label} className="gap-3">
            {(['yes', 'no'] as const).map(value => (
              <ChoiceRow
                key={value}
                kind="radio"
                label={t(`common.${value}`)}
                isOutlined
                isChecked={draft.value === value}
                hasError={!!error && draft.value === ''}
                onPress={() => onChange({ value })}
              />
            ))}
          </View>
        </Field>
      );
    case 'number':
      return (
        <TextField
          label={label}
          hint={
            target === null
              ? undefined
              : t('objectives.execution.targetHint', { target: formatNumber(target, 4) })
          }
          error={error}
          value={draft.value}
          onChangeText={value => onChange({ value })}
          inputMode="decimal"
          returnKeyType="done"
          onSubmitEditing={onSubmitEditing}
        />
      );
  }
}
