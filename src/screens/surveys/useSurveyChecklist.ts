import { skipToken } from '@reduxjs/toolkit/query';
import { shallowEqual } from 'react-redux';

import type { Account } from '../../features/accounts/types';
import {
  appliesToMarket,
  belongsToInteraction,
  type Interaction,
} from '../../features/interactions/interactions';
import { isAnswered, type SurveyDraft } from '../../features/surveys/answers';
import {
  findLatestSubmission,
  findSavedDraft,
  getSurveyDraftKey,
  isSurveyDue,
  type Survey,
} from '../../features/surveys/surveys';
import {
  useAppSelector,
  useCurrentUser,
  useMergedRecords,
  useNow,
  useRecord,
  useRecords,
} from '../../hooks';
import { useListSurveyResponsesQuery } from '../../services/generatedApi';
import { MAX_PAGE_SIZE } from '../../services/paging';
import { selectDraft } from '../../sync';
import { useInteractionResponses } from './useInteractionResponses';

const CLOCK_INTERVAL_MS = 60_000;

export const SURVEY_STATUS_TONES = {
  due: 'warning',
  draft: 'primary',
  submitted: 'success',
} as const;

export interface SurveyChecklistItem {
  survey: Survey;
  status: keyof typeof SURVEY_STATUS_TONES;
}

/** Returns the surveys that `interaction` has an answer for and has not submitted. */
export function useDraftSurveys(interaction: Interaction): Survey[] {
  const responses = useInteractionResponses(interaction);
  const surveys = useRecords('surveys').filter(({ id }) => !findLatestSubmission(responses, id));
  return useAppSelector(
    state =>
      surveys.filter(survey => {
        const draft = selectDraft<SurveyDraft>(state, getSurveyDraftKey(interaction, survey));
        return draft
          ? Object.values(draft.answers).some(isAnswered)
          : Object.keys(findSavedDraft(responses, survey)?.answers ?? {}).length > 0;
      }),
    shallowEqual,
  );
}

/** Returns the surveys that are due at `account`, or were started or submitted in `interaction`. */
export function useSurveyChecklist(interaction: Interaction, account: Account) {
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const timeZone = useRecord('markets', account.marketId)?.timeZone;
  const draftSurveys = useDraftSurveys(interaction);
  // A manager's replica lacks the activity of markets that are not assigned to them.
  const isReplicated = useCurrentUser().marketIds.includes(account.marketId);
  const responses = useMergedRecords(
    'surveyResponses',
    useRecords('surveyResponses').filter(response => response.accountId === account.id),
    useListSurveyResponsesQuery(
      isReplicated ? skipToken : { accountId: account.id, limit: MAX_PAGE_SIZE },
    ).currentData?.items,
  );
  const ownResponses = responses.filter(response => belongsToInteraction(response, interaction));

  function getStatus(survey: Survey): SurveyChecklistItem['status'] | null {
    if (findLatestSubmission(ownResponses, survey.id)) return 'submitted';
    if (draftSurveys.includes(survey)) return 'draft';
    const isOffered = survey.active && appliesToMarket(survey, account.marketId);
    const latestResponse = findLatestSubmission(responses, survey.id);
    return isOffered && isSurveyDue(survey, latestResponse, timeZone, nowMs) ? 'due' : null;
  }

  return useRecords('surveys')
    .flatMap((survey): SurveyChecklistItem[] => {
      const status = getStatus(survey);
      return status ? [{ survey, status }] : [];
    })
    .sort((first, second) => first.survey.title.localeCompare(second.survey.title));
}
