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
import type { RootState } from '../../store';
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

/** Returns, by survey id, how many answers the unsubmitted drafts of `interaction` hold. */
export function useDraftAnswerCounts(interaction: Interaction): Record<string, number> {
  const responses = useInteractionResponses(interaction);
  const surveys = useRecords('surveys');

  function countAnswers(state: RootState, survey: Survey): number {
    if (findLatestSubmission(responses, survey.id)) return 0;
    const draft = selectDraft<SurveyDraft>(state, getSurveyDraftKey(interaction, survey));
    return draft
      ? Object.values(draft.answers).filter(isAnswered).length
      : Object.keys(findSavedDraft(responses, survey)?.answers ?? {}).length;
  }

  return useAppSelector(
    state => Object.fromEntries(surveys.map(survey => [survey.id, countAnswers(state, survey)])),
    shallowEqual,
  );
}

/** Returns the surveys that are due at `account`, or were started or submitted in `interaction`. */
export function useSurveyChecklist(interaction: Interaction, account: Account) {
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const timeZone = useRecord('markets', account.marketId)?.timeZone;
  const answerCounts = useDraftAnswerCounts(interaction);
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
    if (answerCounts[survey.id] > 0) return 'draft';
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
