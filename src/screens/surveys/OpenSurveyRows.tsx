import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, Tag } from '../../components';
import type { Interaction } from '../../features/interactions/interactions';
import { useAppNavigation } from '../../navigation';
import {
  SURVEY_STATUS_TONES,
  useDraftAnswerCounts,
  type SurveyChecklistItem,
} from './useSurveyChecklist';

interface OpenSurveyRowsProps {
  interaction: Interaction;
  items: SurveyChecklistItem[];
}

export function OpenSurveyRows({ interaction, items }: OpenSurveyRowsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const answerCounts = useDraftAnswerCounts(interaction);
  return (
    <RowGroup>
      {items.map(({ survey, status }) => (
        <ListRow
          key={survey.id}
          icon="clipboard-list-outline"
          title={survey.title}
          subtitle={t(status === 'draft' ? 'surveys.answeredCount' : 'surveys.questionCount', {
            answerCount: answerCounts[survey.id],
            count: survey.questions.length,
          })}
          trailing={
            <Tag tone={SURVEY_STATUS_TONES[status]} label={t(`surveys.status.${status}`)} />
          }
          onPress={() =>
            navigation.navigate('SurveyRunner', { ...interaction, surveyId: survey.id })
          }
        />
      ))}
    </RowGroup>
  );
}
