import { belongsToInteraction, type Interaction } from '../../features/interactions/interactions';
import type { SurveyResponse } from '../../features/surveys/surveys';
import { useRecords } from '../../hooks';

/** Returns the replica's responses of a visit or a call, including the user's saved drafts. */
export function useInteractionResponses(interaction: Interaction): SurveyResponse[] {
  return useRecords('surveyResponses').filter(each => belongsToInteraction(each, interaction));
}
