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

export function isAnswered(answer: DraftAnswer | undefined): answer is DraftAnswer {
  return (typeof answer === 'string' ? answer.trim() : (answer ?? [])).length > 0;
}

/** Returns `text`, a number as typed, with the opposite sign. */
export function toggleSign(text: string): string {
  const trimmedText = text.trim();
  return trimmedText.startsWith('-') ? trimmedText.slice(1) : `-${trimmedText}`;
}

function parseNumberAnswer(answer: DraftAnswer): number | null {
  const text = String(answer).trim();
  if (!text.startsWith('-')) return parseDecimal(text);
  const magnitude = parseDecimal(text.slice(1));
  return magnitude && -magnitude;
}

/** Returns what blocks submission at `question`, or null if nothing does. */
export function findAnswerProblem(question: Question, answers: DraftAnswers) {
  const answer = answers[question.id];
  if (!isAnswered(answer)) return question.required ? 'missing' : null;
  return question.type === 'number' && parseNumberAnswer(answer) === null ? 'notNumber' : null;
}

/** Converts `answers` to the API's form, without the skipped questions. */
export function serializeAnswers(questions: Question[], answers: DraftAnswers) {
  const serializedAnswers: SurveyResponse['answers'] = {};
  for (const { id, type } of questions) {
    const answer = answers[id];
    if (isAnswered(answer)) {
      const number = type === 'number' ? parseNumberAnswer(answer) : null;
      serializedAnswers[id] = number ?? answer;
    }
  }
  return serializedAnswers;
}

/** The inverse of `serializeAnswers`. The draft opens at the first question without an answer. */
export function restoreDraft(
  questions: Question[],
  serializedAnswers: SurveyResponse['answers'],
): SurveyDraft {
  const answers = Object.fromEntries(
    Object.entries(serializedAnswers).map(([id, answer]) => [
      id,
      typeof answer === 'number' ? String(answer) : answer,
    ]),
  );
  const unansweredIndex = questions.findIndex(({ id }) => !isAnswered(answers[id]));
  return {
    answers,
    questionIndex: unansweredIndex === -1 ? questions.length - 1 : unansweredIndex,
  };
}
