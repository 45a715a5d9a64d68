import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useToast } from '../../../components';
import {
  getInteractionFields,
  type Interaction,
} from '../../../features/interactions/interactions';
import {
  EMPTY_SURVEY_DRAFT,
  serializeAnswers,
  type SurveyDraft,
} from '../../../features/surveys/answers';
import {
  buildResponseWrite,
  getSurveyDraftKey,
  type Survey,
} from '../../../features/surveys/surveys';
import { useAction, useAppDispatch, useCurrentUser, useDraft, useRecord } from '../../../hooks';
import { useAppNavigation, type ScreenProps } from '../../../navigation';
import { usePlatform } from '../../../platform';
import { enqueueWrite } from '../../../sync';
import { InteractionGate } from '../../interactions/InteractionGate';
import { MissingSurveyScreen } from '../MissingSurveyScreen';
import { SurveyRunner } from './SurveyRunner';

function DraftRunner(props: { initialSurvey: Survey; interaction: Interaction }) {
  const { interaction } = props;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const user = useCurrentUser();
  const { random } = usePlatform();
  const { runAction, isRunning } = useAction();
  // The rep finishes the version that they opened, even if a newer one syncs meanwhile.
  const [survey] = useState(props.initialSurvey);
  const {
    draft = EMPTY_SURVEY_DRAFT,
    setDraft,
    clearDraft,
  } = useDraft<SurveyDraft>(getSurveyDraftKey(interaction, survey));
  // Keeps the last question on screen during the transition that follows `clearDraft`.
  const [submittedDraft, setSubmittedDraft] = useState<SurveyDraft>();

  async function submitResponse() {
    if (submittedDraft) return;
    const response = {
      id: random.createUuid(),
      surveyId: survey.id,
      surveyVersion: survey.version,
      answers: serializeAnswers(survey.questions, draft.answers),
      submittedAt: new Date().toISOString(),
      ...getInteractionFields(interaction),
    };
    await dispatch(enqueueWrite(buildResponseWrite(response, user.id)));
    setSubmittedDraft(draft);
    clearDraft();
    navigation.goBack();
    showToast({ message: t('surveys.runner.submitted') });
  }

  function leaveDraft() {
    navigation.goBack();
    showToast({ message: t('surveys.runner.draftSaved') });
  }

  return (
    <SurveyRunner
      title={survey.title}
      questions={survey.questions}
      accountId={interaction.accountId}
      draft={submittedDraft ?? draft}
      onDraftChange={setDraft}
      isSubmitting={isRunning}
      onSubmit={() => runAction(submitResponse)}
      headerActions={
        <Button variant="header" label={t('surveys.runner.saveDraft')} onPress={leaveDraft} />
      }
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
