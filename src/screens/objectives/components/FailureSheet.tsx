import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Chip, ChipRow, Sheet, TextField } from '../../../components';
import { MAX_REASON_LENGTH } from '../../../features/objectives/executions';

const COMMON_REASONS = ['declined', 'noSpace', 'outOfStock', 'buyerAway'] as const;

interface FailureSheetProps {
  objectiveTitle: string;
  reason: string;
  isSaving: boolean;
  onReasonChange: (reason: string) => void;
  onSave: () => void;
  onClose: () => void;
}

export function FailureSheet(props: FailureSheetProps) {
  const { objectiveTitle, reason, isSaving, onReasonChange, onSave, onClose } = props;
  const { t } = useTranslation();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isBlank = reason.trim() === '';
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('objectives.failure.title')}
      subtitle={objectiveTitle}
      footer={
        <Button
          variant="danger"
          label={t('objectives.failure.save')}
          isLoading={isSaving}
          onPress={isBlank ? () => setIsSubmitted(true) : onSave}
          className="flex-1"
        />
      }
    >
      <ChipRow isWrapping>
        {COMMON_REASONS.map(name => t(`objectives.failure.reasons.${name}`)).map(text => (
          <Chip
            key={text}
            label={text}
            isSelected={reason === text}
            onPress={() => onReasonChange(text)}
          />
        ))}
      </ChipRow>
      <TextField
        label={t('objectives.failure.reason')}
        value={reason}
        onChangeText={onReasonChange}
        maxLength={MAX_REASON_LENGTH}
        multiline
        error={isSubmitted && isBlank ? t('objectives.failure.reasonMissing') : undefined}
      />
    </Sheet>
  );
}
