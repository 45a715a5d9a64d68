import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceRow, Field, TextField } from '../../../components';
import { extractDigits } from '../../../features/accounts/accountIndex';
import { saveCallDraft, type CallDraft } from '../../../features/calls/callDrafts';
import { CALL_OUTCOMES, isConversation, type CallOutcome } from '../../../features/calls/types';
import { MAX_NOTE_LENGTH } from '../../../features/notes/notes';
import { useAppDispatch, useReportActivity } from '../../../hooks';
import { FollowUpFields } from '../../followUps/FollowUpFields';

const MAX_ESTIMATED_MINUTES = 120;

/** Returns the minutes since `calledAt`, or an empty string if they are no plausible call length. */
function estimateMinutes(calledAt: string): string {
  const minutes = Math.round((Date.now() - Date.parse(calledAt)) / 60_000);
  return minutes >= 1 && minutes <= MAX_ESTIMATED_MINUTES ? String(minutes) : '';
}

export function CallLogFields({ draft, isSubmitted }: { draft: CallDraft; isSubmitted: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const reportActivity = useReportActivity();
  const isOutcomeMissing = isSubmitted && !draft.outcome;

  function updateDraft(fields: Partial<CallDraft>) {
    // Typing on a phone's keyboard produces no touch event in the app.
    reportActivity();
    dispatch(saveCallDraft(draft.accountId, fields));
  }

  const selectOutcome = (outcome: CallOutcome) =>
    updateDraft({ outcome, minutes: draft.minutes || estimateMinutes(draft.calledAt) });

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
      <FollowUpFields
        label={t('calls.followUps.label')}
        value={draft.followUp}
        onChange={followUp => updateDraft({ followUp })}
        onClear={() => updateDraft({ followUp: null })}
      />
      {draft.outcome && isConversation(draft.outcome) && (
        <TextField
          label={t('calls.fields.minutes')}
          placeholder={t('common.optional')}
          keyboardType="number-pad"
          maxLength={3}
          value={draft.minutes}
          onChangeText={text => updateDraft({ minutes: extractDigits(text) })}
        />
      )}
    </>
  );
}
