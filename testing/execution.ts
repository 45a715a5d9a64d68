import type { Question } from '../src/features/surveys/surveys';
import { defineBuilder, USER_ID } from './records';

const INTERACTION = { accountId: 'account', visitId: 'visit', callId: null, userId: USER_ID };

export const buildObjective = defineBuilder('objectives', {
  title: 'Build a floor display',
  description: '',
  supplierId: null,
  marketIds: [],
  evidence: 'yes_no',
  target: null,
  startDate: '2020-01-01',
  endDate: '2090-01-01',
});

export const buildExecution = defineBuilder('objectiveExecutions', {
  ...INTERACTION,
  objectiveId: 'objective',
  status: 'done',
  value: 'yes',
  photoId: null,
  reason: null,
  executedAt: '2024-05-01T15:00:00Z',
});

export function buildQuestion(fields: Partial<Question> = {}): Question {
  return { id: 'price', type: 'number', text: 'Price?', options: [], required: true, ...fields };
}

export const buildSurvey = defineBuilder('surveys', {
  title: 'Price check',
  marketIds: [],
  questions: [buildQuestion()],
  version: 1,
  versions: [{ version: 1, questions: [buildQuestion()] }],
  active: true,
  repeatIntervalDays: null,
});

export const buildResponse = defineBuilder('surveyResponses', {
  ...INTERACTION,
  surveyId: 'survey',
  surveyVersion: 1,
  status: 'submitted',
  answers: {},
  submittedAt: '2024-05-01T15:00:00Z',
});
