import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  FieldError,
  FormSwitchField,
  FormTextField,
  Notice,
  SectionTitle,
} from '../../../components';
import { getSurveyFormValues, surveyFormSchema } from '../../../features/surveys/surveyForm';
import type { Survey } from '../../../features/surveys/surveys';
import { useRecord } from '../../../hooks';
import type { ScreenProps } from '../../../navigation';
import {
  useCreateSurveyMutation,
  useDeleteSurveyMutation,
  useUpdateSurveyMutation,
} from '../../../services/generatedApi';
import { DeleteButton } from '../../editors/DeleteButton';
import { EditorScreen } from '../../editors/EditorScreen';
import { MarketsField } from '../../editors/scopeFields';
import { useEditorForm } from '../../editors/useEditorForm';
import { MissingSurveyScreen } from '../MissingSurveyScreen';
import { QuestionList } from './QuestionList';
import { SurveyPreview } from './SurveyPreview';

function SurveyBuilder({ survey }: { survey: Survey | undefined }) {
  const { t } = useTranslation();
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const [createSurvey] = useCreateSurveyMutation();
  const [updateSurvey] = useUpdateSurveyMutation();
  const [deleteSurvey] = useDeleteSurveyMutation();
  const { control, status, closeScreens } = useEditorForm({
    schema: surveyFormSchema,
    defaultValues: getSurveyFormValues(survey),
    save: (values, newId) =>
      survey
        ? updateSurvey({ surveyId: survey.id, surveyUpdate: values })
        : createSurvey({ 'Idempotency-Key': newId, surveyCreate: { id: newId, ...values } }),
    successMessage: t('surveys.builder.saved'),
  });
  const { field, fieldState } = useController({ control, name: 'questions' });
  const questions = field.value;

  if (isPreviewOpen) {
    return <SurveyPreview questions={questions} onClose={() => setIsPreviewOpen(false)} />;
  }
  return (
    <EditorScreen
      title={t(survey ? 'surveys.builder.editTitle' : 'surveys.builder.newTitle')}
      status={status}
      headerActions={
        survey && (
          <DeleteButton
            area="surveys"
            title={survey.title}
            deleteRecord={() => deleteSurvey({ surveyId: survey.id })}
            onDeleted={() => closeScreens(1)}
          />
        )
      }
      secondaryAction={
        <Button
          variant="secondary"
          icon="eye-outline"
          label={t('surveys.builder.preview')}
          isDisabled={questions.length === 0}
          onPress={() => setIsPreviewOpen(true)}
        />
      }
    >
      <Card>
        <FormTextField control={control} name="title" label={t('surveys.builder.title')} />
      </Card>
      <SectionTitle title={t('surveys.builder.questions')} />
      {survey && fieldState.isDirty && (
        <Notice message={t('surveys.builder.newVersion', { version: survey.version + 1 })} />
      )}
      {fieldState.error && (
        <FieldError
          message={
            questions.length === 0
              ? t('surveys.builder.questionsMissing')
              : t('sync.errors.validation_failed')
          }
        />
      )}
      <QuestionList questions={questions} onChange={field.onChange} />
      <SectionTitle title={t('surveys.builder.schedule')} />
      <Card>
        <MarketsField control={control} name="marketIds" />
        <FormTextField
          control={control}
          name="repeatIntervalDays"
          label={t('surveys.builder.repeat')}
          hint={t('surveys.builder.repeatHint')}
          inputMode="numeric"
        />
        <FormSwitchField
          control={control}
          name="active"
          label={t('surveys.active')}
          hint={t('surveys.builder.activeHint')}
        />
      </Card>
    </EditorScreen>
  );
}

export function SurveyBuilderScreen({ route }: ScreenProps<'SurveyBuilder'>) {
  const surveyId = route.params?.surveyId;
  const survey = useRecord('surveys', surveyId);
  return surveyId && !survey ? <MissingSurveyScreen /> : <SurveyBuilder survey={survey} />;
}
