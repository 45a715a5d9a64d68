import { useTranslation } from 'react-i18next';

import type { Account } from '../../features/accounts/types';
import type { Interaction } from '../../features/interactions/interactions';
import { useAppNavigation } from '../../navigation';
import type { VisitTask } from '../visits/VisitTask';
import { SURVEY_STATUS_TONES, useSurveyChecklist } from './useSurveyChecklist';

export function useSurveysTask(interaction: Interaction, account: Account): VisitTask | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const items = useSurveyChecklist(interaction, account);
  if (items.length === 0) return null;

  const openItems = items.filter(item => item.status !== 'submitted');
  const nextItem = openItems.find(item => item.status === 'draft') ?? openItems.at(0);
  const status = nextItem?.status ?? 'submitted';
  const totalCount = items.length;
  const doneCount = totalCount - openItems.length;
  const labels = {
    due: t('objectives.task.count', { doneCount, totalCount }),
    draft: t('surveys.status.draft'),
    submitted: t('common.actions.done'),
  };
  return {
    title: t('surveys.title'),
    subtitle: nextItem?.survey.title ?? t('surveys.submittedCount', { count: doneCount }),
    icon: 'clipboard-list-outline',
    tone: nextItem ? 'primary' : 'success',
    tag: { label: labels[status], tone: SURVEY_STATUS_TONES[status] },
    doneCount,
    totalCount,
    onPress: () =>
      nextItem && totalCount === 1
        ? navigation.navigate('SurveyRunner', { ...interaction, surveyId: nextItem.survey.id })
        : navigation.navigate('SurveyChecklist', interaction),
  };
}
