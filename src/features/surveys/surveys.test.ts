import { buildQuestion, buildResponse, buildSurvey } from '../../../testing/execution';
import { findAnswerProblem, restoreDraft, serializeAnswers } from './answers';
import { getQuestionFormValues, questionFormSchema } from './surveyForm';
import { findSavedDraft, isSurveyDue } from './surveys';

const TIME_ZONE = 'America/Chicago';

describe('isSurveyDue', () => {
  const response = buildResponse({ submittedAt: '2024-05-01T22:00:00Z' });

  test('a survey without a repeat interval is never due again', () => {
    expect(isSurveyDue(buildSurvey(), response, TIME_ZONE, Date.now())).toBe(false);
  });

  test.each([
    ['2024-05-08T04:59:00Z', false],
    ['2024-05-08T05:00:00Z', true],
  ])('a weekly survey is due again at the market’s midnight: %s gives %s', (instant, expected) => {
    const survey = buildSurvey({ repeatIntervalDays: 7 });

    expect(isSurveyDue(survey, response, TIME_ZONE, Date.parse(instant))).toBe(expected);
  });
});

describe('findSavedDraft', () => {
  const survey = buildSurvey({ id: 'survey' });

  test('the draft that was saved last counts, whatever the order of arrival', () => {
    const latest = buildResponse({ status: 'draft', submittedAt: '2024-05-02T15:00:00Z' });

    expect(findSavedDraft([latest, buildResponse({ status: 'draft' })], survey)).toBe(latest);
  });

  test('a draft of an earlier version is not reopened', () => {
    const draft = buildResponse({ status: 'draft' });

    expect(findSavedDraft([draft], { ...survey, version: 2 })).toBeUndefined();
  });
});

describe('answers', () => {
  test.each([[undefined], ['  '], [[]]])('%j does not answer a required question', price => {
    expect(findAnswerProblem(buildQuestion(), { price })).toBe('missing');
  });

  test('text in an optional number question blocks submission', () => {
    expect(findAnswerProblem(buildQuestion({ required: false }), { price: 'x' })).toBe('notNumber');
  });

  test.each([
    ['-2.5', -2.5],
    ['-0,5', -0.5],
    ['-0', 0],
  ])('%j is sent as %d', (price, expected) => {
    expect(serializeAnswers([buildQuestion()], { price })).toEqual({ price: expected });
  });

  test.each(['-', '--2', '2-'])('%j is not a number', price => {
    expect(findAnswerProblem(buildQuestion(), { price })).toBe('notNumber');
  });

  test('a restored draft opens at its first unanswered question', () => {
    const questions = ['price', 'facings', 'cases'].map(id => buildQuestion({ id }));

    expect(restoreDraft(questions, { price: 0, cases: 3 })).toEqual({
      answers: { price: '0', cases: '3' },
      questionIndex: 1,
    });
  });

  test('zero is sent as a number, digits in a text as text, and a blank not at all', () => {
    const questions = [
      buildQuestion(),
      buildQuestion({ id: 'code', type: 'text' }),
      buildQuestion({ id: 'comment', type: 'text' }),
    ];

    expect(serializeAnswers(questions, { price: '0', code: '007', comment: '' })).toEqual({
      price: 0,
      code: '007',
    });
  });
});

describe('questionFormSchema', () => {
  const parseOptions = (options: string[]) =>
    questionFormSchema.safeParse(
      getQuestionFormValues(buildQuestion({ type: 'single_choice', options })),
    );

  test('a spare blank option is dropped', () => {
    expect(parseOptions(['Top', '', 'Bottom']).data?.options).toEqual(['Top', 'Bottom']);
  });

  test.each([[['Top', '']], [['Top', 'Top ']]])('%j is rejected at the second option', options => {
    expect(parseOptions(options).error?.issues).toMatchObject([{ path: ['options', 1, 'label'] }]);
  });
});
