import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components';
import type { Interaction } from '../../../features/interactions/interactions';
import type { Survey, SurveyResponse } from '../../../features/surveys/surveys';
import { useAction, useRecord } from '../../../hooks';
import { useAppNavigation, type ScreenProps } from '../../../navigation';
import { InteractionGate } from '../../interactions/InteractionGate';
import { MissingSurveyScreen } from '../MissingSurveyScreen';
import { SurveyRunner } from './SurveyRunner';
import { useSurveyResponse } from './useSurveyResponse';

function DraftRunner(props: { initialSurvey: Survey; interaction: Interaction }) {
  const { interaction } = props;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { runAction, isRunning } = useAction();
  // The rep finishes the version that they opened, even if a newer one syncs meanwhile.
  const [survey] = useState(props.initialSurvey);
  const { draft, setDraft, saveResponse, isSaved } = useSurveyResponse(survey, interaction);

  async function saveAndClose(status: SurveyResponse['status']) {
    if (isSaved) return;
    await saveResponse(status);
    navigation.goBack();
    showToast({ message: t(`surveys.runner.saved.${status}`) });
  }

  return (
    <SurveyRunner
      title={survey.title}
      questions={survey.questions}
      accountId={interaction.accountId}
      draft={draft}
      onDraftChange={setDraft}
      isSubmitting={isRunning}
      onSubmit={() => runAction(() => saveAndClose('submitted'))}
      onSaveDraft={() => runAction(() => saveAndClose('draft'))}
    />
  );
}

export function SurveyRunnerScreen({ route }: ScreenProps<'SurveyRunner'>) {
  const { t } = useTranslation();
  const { surveyId, ...interaction } = route.params;
  const survey = useRecord('surveys', surveyId);
  if (!survey) return <MissingSurveyScreen />;
  return (
    <InteractionGate title={t('surveys.survey')} interaction={interaction}>
      {() => <DraftRunner key={surveyId} initialSurvey={survey} interaction={interaction} />}
    </InteractionGate>
  );
}
