import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipRow, ChoiceRow, DateField, Field, TextField } from '../../../components';
import { extractDigits } from '../../../features/accounts/accountIndex';
import { MAX_FOLLOW_UP_TEXT_LENGTH, type CallAttempt } from '../../../features/calls/logCall';
import { CALL_OUTCOMES, isConversation, type CallOutcome } from '../../../features/calls/types';
import { MAX_NOTE_LENGTH } from '../../../features/notes/notes';
import { useToday } from '../../../hooks';
import { addDays } from '../../../utils/plainDates';
import { useCallDraft } from '../useCallDraft';

const FOLLOW_UP_PRESETS = [
  { name: 'tomorrow', dayCount: 1 },
  { name: 'nextWeek', dayCount: 7 },
  { name: 'twoWeeks', dayCount: 14 },
] as const;
const MAX_ESTIMATED_MINUTES = 120;

/** Returns the minutes since `calledAt`, or an empty string if they are no plausible call length. */
function estimateMinutes(calledAt: string): string {
  const minutes = Math.round((Date.now() - Date.parse(calledAt)) / 60_000);
  return minutes >= 1 && minutes <= MAX_ESTIMATED_MINUTES ? String(minutes) : '';
}

export function CallLogFields({
  attempt,
  isSubmitted,
}: {
  attempt: CallAttempt;
  isSubmitted: boolean;
}) {
  const { t } = useTranslation();
  const today = useToday();
  const { draft, updateDraft } = useCallDraft(attempt.accountId);
  const isOutcomeMissing = isSubmitted && !draft.outcome;

  const selectOutcome = (outcome: CallOutcome) =>
    updateDraft({ outcome, minutes: draft.minutes || estimateMinutes(attempt.calledAt) });

  return (
    <>
      <Field
        label={t('calls.fields.outcome')}
        error={isOutcomeMissing ? t('calls.log.outcomeRequired') : undefined}
      >
        <View
          role="radiogroup"
          aria-label={t('calls.fields.outcome')}
          className="flex-row flex-wrap gap-2"
        >
          {CALL_OUTCOMES.map(outcome => (
            <View key={outcome} className="grow basis-2/5">
              <ChoiceRow
                isOutlined
                kind="radio"
                label={t(`calls.outcomes.${outcome}`)}
                isChecked={draft.outcome === outcome}
                hasError={isOutcomeMissing}
                onPress={() => selectOutcome(outcome)}
              />
            </View>
          ))}
        </View>
      </Field>
      <TextField
        multiline
        label={t('calls.fields.note')}
        placeholder={t('accounts.notes.placeholder')}
        maxLength={MAX_NOTE_LENGTH}
        value={draft.note}
        onChangeText={note => updateDraft({ note })}
      />
      <Field label={t('calls.followUps.label')}>
        <ChipRow isWrapping>
          {FOLLOW_UP_PRESETS.map(({ name, dayCount }) => {
            const date = addDays(today, dayCount);
            const isSelected = draft.followUpDate === date;
            return (
              <Chip
                key={name}
                label={t(`calls.followUps.presets.${name}`)}
                isSelected={isSelected}
                onPress={() => updateDraft({ followUpDate: isSelected ? null : date })}
              />
            );
          })}
        </ChipRow>
      </Field>
      {draft.followUpDate && (
        <>
          <DateField
            label={t('calls.followUps.date')}
            value={draft.followUpDate}
            minimumDate={today}
            onChange={followUpDate => updateDraft({ followUpDate })}
            onClear={() => updateDraft({ followUpDate: null })}
          />
          <TextField
            label={t('calls.followUps.text')}
            maxLength={MAX_FOLLOW_UP_TEXT_LENGTH}
            value={draft.followUpText}
            onChangeText={followUpText => updateDraft({ followUpText })}
          />
        </>
      )}
      {draft.outcome && isConversation(draft.outcome) && (
        <TextField
          label={t('calls.fields.minutes')}
          keyboardType="number-pad"
          maxLength={3}
          value={draft.minutes}
          onChangeText={text => updateDraft({ minutes: extractDigits(text) })}
        />
      )}
    </>
  );
}
