import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, Fab, IconButton, ListRow, RowGroup, Screen, Tag } from '../../../components';
import type { Survey } from '../../../features/surveys/surveys';
import { useSyncRefresh } from '../../../hooks';
import { useAppNavigation, useOpenSection } from '../../../navigation';
import { useMarketNames } from '../../interactions/useMarketNames';
import { useSortedSurveys } from '../useSortedSurveys';

function SurveyRow({ survey }: { survey: Survey }) {
  const { id: surveyId, title, active, repeatIntervalDays, version } = survey;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openSection = useOpenSection();
  const getMarketNames = useMarketNames();
  const questionCount = t('surveys.questionCount', { count: survey.questions.length });
  return (
    <ListRow
      icon="clipboard-list-outline"
      tone={active ? 'primary' : 'neutral'}
      title={title}
      subtitle={`${questionCount} · ${getMarketNames(survey.marketIds)}`}
      onPress={() => navigation.navigate('SurveyBuilder', { surveyId })}
      actions={
        <IconButton
          variant="tinted"
          icon="chart-bar"
          accessibilityLabel={t('surveys.list.openReport', { title })}
          onPress={() => openSection('SurveyReports', { surveyId })}
        />
      }
    >
      <View className="mt-1 flex-row flex-wrap gap-1.5">
        <Tag
          tone={active ? 'success' : 'neutral'}
          label={t(active ? 'surveys.active' : 'surveys.closed')}
        />
        {repeatIntervalDays !== null && (
          <Tag icon="repeat" label={t('surveys.list.repeats', { count: repeatIntervalDays })} />
        )}
        {version > 1 && <Tag label={t('surveys.list.version', { version })} />}
      </View>
    </ListRow>
  );
}

export function SurveysScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const surveys = useSortedSurveys();
  const createLabel = t('surveys.builder.newTitle');
  const createSurvey = () => navigation.navigate('SurveyBuilder');
  return (
    <Screen
      title={t('surveys.title')}
      onRefresh={useSyncRefresh()}
      fab={surveys.length > 0 && <Fab accessibilityLabel={createLabel} onPress={createSurvey} />}
    >
      {surveys.length === 0 ? (
        <EmptyState
          icon="clipboard-list-outline"
          title={t('surveys.list.emptyTitle')}
          message={t('surveys.list.emptyMessage')}
          action={{ label: createLabel, icon: 'plus', onPress: createSurvey }}
        />
      ) : (
        <RowGroup>
          {surveys.map(survey => (
            <SurveyRow key={survey.id} survey={survey} />
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}
