import { createRecord, type RecordOf, type Write } from '../../sync';
import { addDays, toZonedDate } from '../../utils/plainDates';
import { getInteractionId, type Interaction } from '../interactions/interactions';

export type Survey = RecordOf<'surveys'>;
export type SurveyResponse = RecordOf<'surveyResponses'>;
export type Question = Survey['questions'][number];
export type QuestionType = Question['type'];

export const QUESTION_TYPES = ['single_choice', 'multi_choice', 'number', 'text', 'photo'] as const;

export function hasOptions(type: QuestionType): boolean {
  return type === 'single_choice' || type === 'multi_choice';
}

/** A survey is due until it is submitted, and again after its repeat interval in market days. */
export function isSurveyDue(
  { repeatIntervalDays }: Survey,
  latestResponse: SurveyResponse | undefined,
  timeZone: string | undefined,
  nowMs: number,
): boolean {
  if (!latestResponse) return true;
  if (repeatIntervalDays === null) return false;
  const dueDate = addDays(toZonedDate(latestResponse.submittedAt, timeZone), repeatIntervalDays);
  return dueDate <= toZonedDate(nowMs, timeZone);
}

export function isSubmitted(response: SurveyResponse): boolean {
  return response.status === 'submitted';
}

function findLatestResponse(responses: readonly SurveyResponse[], surveyId: string) {
  return responses
    .filter(response => response.surveyId === surveyId)
    .sort((first, second) => Date.parse(first.submittedAt) - Date.parse(second.submittedAt))
    .pop();
}

export function findLatestSubmission(responses: readonly SurveyResponse[], surveyId: string) {
  return findLatestResponse(responses.filter(isSubmitted), surveyId);
}

/** Returns the latest draft among one interaction's `responses`, if it is of this version. */
export function findSavedDraft(responses: readonly SurveyResponse[], { id, version }: Survey) {
  const drafts = responses.filter(response => !isSubmitted(response));
  const draft = findLatestResponse(drafts, id);
  return draft?.surveyVersion === version ? draft : undefined;
}

/** Returns the questions as they were when `response` was given. */
export function getAnsweredQuestions(survey: Survey, response: SurveyResponse): Question[] {
  return survey.versions.find(({ version }) => version === response.surveyVersion)?.questions ?? [];
}

/** Drafts are stored per user, so the key needs only the visit or call, survey and version. */
export function getSurveyDraftKey(interaction: Interaction, { id, version }: Survey): string {
  return `survey/${getInteractionId(interaction)}/${id}/${version}`;
}

export function buildResponseWrite(
  surveyResponseCreate: Omit<SurveyResponse, 'userId'>,
  userId: string,
): Write {
  return {
    endpoint: 'createSurveyResponse',
    args: { surveyResponseCreate },
    changes: [createRecord('surveyResponses', { ...surveyResponseCreate, userId })],
  };
}
