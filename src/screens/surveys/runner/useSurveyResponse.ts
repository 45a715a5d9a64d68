import { useState } from 'react';

import {
  getInteractionFields,
  type Interaction,
} from '../../../features/interactions/interactions';
import {
  restoreDraft,
  serializeAnswers,
  type SurveyDraft,
} from '../../../features/surveys/answers';
import {
  buildResponseWrite,
  findSavedDraft,
  getSurveyDraftKey,
  type Survey,
  type SurveyResponse,
} from '../../../features/surveys/surveys';
import { useAppDispatch, useCurrentUser, useDraft } from '../../../hooks';
import { usePlatform } from '../../../platform';
import { enqueueWrite } from '../../../sync';
import { useInteractionResponses } from '../useInteractionResponses';

/**
 * Holds the answers to `survey`. Edits are stored on the device as they happen, and take
 * precedence over a saved draft, which syncs between the user's devices.
 */
export function useSurveyResponse(survey: Survey, interaction: Interaction) {
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const { random } = usePlatform();
  const localDraft = useDraft<SurveyDraft>(getSurveyDraftKey(interaction, survey));
  const savedAnswers = findSavedDraft(useInteractionResponses(interaction), survey)?.answers ?? {};
  const savedDraft = restoreDraft(survey.questions, savedAnswers);
  // Keeps the last question on screen during the transition that follows `saveResponse`.
  const [finalDraft, setFinalDraft] = useState<SurveyDraft>();
  const draft = finalDraft ?? localDraft.draft ?? savedDraft;

  /** Queues the answers. A draft that equals the saved one needs no write. */
  async function saveResponse(status: SurveyResponse['status']) {
    const answers = serializeAnswers(survey.questions, draft.answers);
    const previousAnswers = serializeAnswers(survey.questions, savedDraft.answers);
    if (status === 'submitted' || JSON.stringify(answers) !== JSON.stringify(previousAnswers)) {
      const response = {
        id: random.createUuid(),
        surveyId: survey.id,
        surveyVersion: survey.version,
        status,
        answers,
        submittedAt: new Date().toISOString(),
        ...getInteractionFields(interaction),
      };
      await dispatch(enqueueWrite(buildResponseWrite(response, user.id)));
    }
    setFinalDraft(draft);
    localDraft.clearDraft();
  }

  return { draft, setDraft: localDraft.setDraft, saveResponse, isSaved: finalDraft !== undefined };
}
