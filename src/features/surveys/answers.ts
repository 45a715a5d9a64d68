import { parseDecimal } from '../../utils/decimals';
import type { Question, SurveyResponse } from './surveys';

export const MAX_TEXT_ANSWER_LENGTH = 2000;

/** An option, a text, a number as typed or a photo id; or the chosen options. */
export type DraftAnswer = string | string[];
export type DraftAnswers = Record<string, DraftAnswer | undefined>;

export interface SurveyDraft {
  answers: DraftAnswers;
  questionIndex: number;
}

export const EMPTY_SURVEY_DRAFT: SurveyDraft = { answers: {}, questionIndex: 0 };

export function isAnswered(answer: DraftAnswer | undefined): answer is DraftAnswer {
  return (typeof answer === 'string' ? answer.trim() : (answer ?? [])).length > 0;
}

/** Returns what blocks submission at `question`, or null if nothing does. */
export function findAnswerProblem(question: Question, answers: DraftAnswers) {
  const answer = answers[question.id];
  if (!isAnswered(answer)) return question.required ? 'missing' : null;
  return question.type === 'number' && parseDecimal(String(answer)) === null ? 'notNumber' : null;
}

/** Converts `answers` to the API's form, without the skipped questions. */
export function serializeAnswers(questions: Question[], answers: DraftAnswers) {
  const serializedAnswers: SurveyResponse['answers'] = {};
  for (const { id, type } of questions) {
    const answer = answers[id];
    if (isAnswered(answer)) {
      const number = type === 'number' ? parseDecimal(String(answer)) : null;
      serializedAnswers[id] = number ?? answer;
    }
  }
  return serializedAnswers;
}
