import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, DateField, Field, TextField } from '../../components';
import { MAX_FOLLOW_UP_TEXT_LENGTH, type FollowUpInput } from '../../features/calls/followUps';
import { useToday } from '../../hooks';
import { addDays } from '../../utils/plainDates';

const PRESETS = [
  { name: 'tomorrow', dayCount: 1 },
  { name: 'nextWeek', dayCount: 7 },
  { name: 'twoWeeks', dayCount: 14 },
] as const;

interface FollowUpFieldsProps {
  /** The label of the preset dates. */
  label: string;
  /** Null shows only the preset dates. */
  value: FollowUpInput | null;
  onChange: (value: FollowUpInput) => void;
  /** Makes the follow-up optional. */
  onClear?: () => void;
}

export function FollowUpFields({ label, value, onChange, onClear }: FollowUpFieldsProps) {
  const { t } = useTranslation();
  const today = useToday();
  const changeDate = (dueDate: string) => onChange({ dueDate, text: value?.text ?? '' });
  return (
    <>
      <Field label={label}>
        <ChipRow isWrapping>
          {PRESETS.map(({ name, dayCount }) => {
            const date = addDays(today, dayCount);
            const isSelected = value?.dueDate === date;
            return (
              <Chip
                key={name}
                label={t(`calls.followUps.presets.${name}`)}
                isSelected={isSelected}
                onPress={() => (isSelected ? onClear?.() : changeDate(date))}
              />
            );
          })}
        </ChipRow>
      </Field>
      {value && (
        <>
          <DateField
            label={t('calls.followUps.date')}
            value={value.dueDate}
            minimumDate={today}
            onChange={changeDate}
            onClear={onClear}
          />
          <TextField
            label={t('calls.followUps.text')}
            placeholder={t('common.optional')}
            maxLength={MAX_FOLLOW_UP_TEXT_LENGTH}
            returnKeyType="done"
            value={value.text}
            onChangeText={text => onChange({ ...value, text })}
          />
        </>
      )}
    </>
  );
}
