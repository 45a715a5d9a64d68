import { zodResolver } from '@hookform/resolvers/zod';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Chip,
  ChipRow,
  Field,
  FormSwitchField,
  FormTextField,
  IconButton,
} from '../../../components';
import {
  getQuestionFormValues,
  MAX_OPTION_COUNT,
  MIN_OPTION_COUNT,
  questionFormSchema,
} from '../../../features/surveys/surveyForm';
import { hasOptions, QUESTION_TYPES, type Question } from '../../../features/surveys/surveys';
import { usePlatform } from '../../../platform';
import { FormSheet } from '../../admin/components/FormSheet';
import { QUESTION_ICONS } from '../questionIcons';

interface QuestionSheetProps {
  /** Undefined for a new question. */
  question: Question | undefined;
  onSave: (question: Question) => void;
  onClose: () => void;
}

export function QuestionSheet({ question, onSave, onClose }: QuestionSheetProps) {
  const { t } = useTranslation();
  const { random } = usePlatform();
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(questionFormSchema),
    defaultValues: getQuestionFormValues(question),
  });
  const options = useFieldArray({ control, name: 'options' });
  const type = useWatch({ control, name: 'type' });
  // The report merges answers by question id, so a changed type needs a new one.
  const submit = handleSubmit(values =>
    onSave({ ...values, id: question?.type === values.type ? question.id : random.createUuid() }),
  );
  return (
    <FormSheet
      title={t(question ? 'surveys.builder.editQuestion' : 'surveys.builder.newQuestion')}
      submitLabel={t('surveys.builder.saveQuestion')}
      status={{ submit, isDirty: formState.isDirty, isSubmitting: false, errorMessage: undefined }}
      onClose={onClose}
    >
      <FormTextField control={control} name="text" label={t('surveys.builder.question')} />
      <FormSwitchField
        control={control}
        name="required"
        label={t('surveys.required')}
        hint={t('surveys.builder.requiredHint')}
      />
      <Field label={t('surveys.builder.answerType')}>
        <ChipRow isWrapping>
          {QUESTION_TYPES.map(value => (
            <Chip
              key={value}
              icon={QUESTION_ICONS[value]}
              label={t(`surveys.types.${value}`)}
              isSelected={value === type}
              onPress={() => setValue('type', value, { shouldDirty: true })}
            />
          ))}
        </ChipRow>
      </Field>
      {hasOptions(type) &&
        options.fields.map((field, index) => (
          <FormTextField
            key={field.id}
            control={control}
            name={`options.${index}.label`}
            label={t('surveys.builder.option', { position: index + 1 })}
            trailing={
              options.fields.length > MIN_OPTION_COUNT && (
                <IconButton
                  icon="close"
                  accessibilityLabel={t('surveys.builder.removeOption', { position: index + 1 })}
                  onPress={() => options.remove(index)}
                />
              )
            }
          />
        ))}
      {hasOptions(type) && options.fields.length < MAX_OPTION_COUNT && (
        <Button
          variant="tinted"
          size="medium"
          icon="plus"
          label={t('surveys.builder.addOption')}
          onPress={() => options.append({ label: '' })}
        />
      )}
    </FormSheet>
  );
}
