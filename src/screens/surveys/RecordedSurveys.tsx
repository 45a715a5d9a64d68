import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, RowGroup, SectionTitle, Text } from '../../components';
import type { Interaction } from '../../features/interactions/interactions';
import {
  getAnsweredQuestions,
  isSubmitted,
  type Question,
  type SurveyResponse,
} from '../../features/surveys/surveys';
import { useMergedRecords, useRecord } from '../../hooks';
import { useFormatters } from '../../i18n';
import { useListSurveyResponsesQuery } from '../../services/generatedApi';
import { MAX_PAGE_SIZE } from '../../services/paging';
import { EvidenceThumbnail } from '../photos';
import { useInteractionResponses } from './useInteractionResponses';

function AnswerValue({ question, response }: { question: Question; response: SurveyResponse }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  if (!(question.id in response.answers)) {
    return <Text color="muted">{t('surveys.skipped')}</Text>;
  }
  const answer = response.answers[question.id];
  if (question.type === 'photo') {
    const label = t('photos.field.photoOf', { label: question.text });
    return <EvidenceThumbnail photoId={String(answer)} label={label} />;
  }
  return (
    <Text variant="bodyStrong" selectable>
      {typeof answer === 'number' ? formatNumber(answer, 4) : [answer].flat().join(', ')}
    </Text>
  );
}

function ResponseCard({ response }: { response: SurveyResponse }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const survey = useRecord('surveys', response.surveyId);
  return (
    <RowGroup>
      <ListRow
        icon="clipboard-check-outline"
        tone="success"
        title={survey?.title ?? t('surveys.survey')}
        subtitle={formatDateTime(response.submittedAt)}
      />
      {survey &&
        getAnsweredQuestions(survey, response).map(question => (
          <View key={question.id} className="gap-1 px-4 py-3">
            <Text variant="secondary">{question.text}</Text>
            <AnswerValue question={question} response={response} />
          </View>
        ))}
    </RowGroup>
  );
}

/** The responses submitted in a visit or a call, with their answers. */
export function RecordedSurveys({ interaction }: { interaction: Interaction }) {
  const { t } = useTranslation();
  const responses = useMergedRecords(
    'surveyResponses',
    useInteractionResponses(interaction).filter(isSubmitted),
    useListSurveyResponsesQuery({ ...interaction, limit: MAX_PAGE_SIZE }).currentData?.items,
  );
  if (responses.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('surveys.submittedTitle')} />
      {responses.map(response => (
        <ResponseCard key={response.id} response={response} />
      ))}
    </>
  );
}
