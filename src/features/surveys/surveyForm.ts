import { z } from 'zod';

import { hasOptions, QUESTION_TYPES, type Question, type Survey } from './surveys';

export const MAX_QUESTION_COUNT = 50;
export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 30;
const MAX_REPEAT_INTERVAL_DAYS = 365;
const REQUIRED = 'common.validation.required';
const TOO_LONG = 'common.validation.tooLong';

export const surveyFormSchema = z.object({
  title: z.string().trim().min(1, REQUIRED).max(200, TOO_LONG),
  marketIds: z.array(z.string()),
  active: z.boolean(),
  repeatIntervalDays: z
    .string()
    .trim()
    .regex(/^([1-9]\d*)?$/, 'surveys.builder.repeatInvalid')
    .refine(text => Number(text) <= MAX_REPEAT_INTERVAL_DAYS, 'surveys.builder.repeatInvalid')
    .transform(text => (text === '' ? null : Number(text))),
  questions: z.array(z.custom<Question>()).min(1, 'surveys.builder.questionsMissing'),
});

export function getSurveyFormValues(survey: Survey | undefined): z.input<typeof surveyFormSchema> {
  return {
    title: survey?.title ?? '',
    marketIds: survey?.marketIds ?? [],
    active: survey?.active ?? true,
    repeatIntervalDays: survey?.repeatIntervalDays?.toString() ?? '',
    questions: survey?.questions ?? [],
  };
}

/** A blank option is dropped, unless fewer than `MIN_OPTION_COUNT` would remain. */
function findOptionError(labels: string[], index: number): string | null {
  const label = labels[index];
  if (label === '') return labels.filter(Boolean).length < MIN_OPTION_COUNT ? REQUIRED : null;
  if (label.length > 100) return TOO_LONG;
  return labels.indexOf(label) < index ? 'surveys.builder.duplicateOption' : null;
}

export const questionFormSchema = z
  .object({
    text: z.string().trim().min(1, REQUIRED).max(300, TOO_LONG),
    type: z.enum(QUESTION_TYPES),
    options: z.array(z.object({ label: z.string().trim() })),
    required: z.boolean(),
  })
  .superRefine(({ type, options }, context) => {
    const labels = hasOptions(type) ? options.map(option => option.label) : [];
    labels.forEach((_label, index) => {
      const message = findOptionError(labels, index);
      if (message) context.addIssue({ code: 'custom', path: ['options', index, 'label'], message });
    });
  })
  .transform(({ options, ...fields }) => ({
    ...fields,
    options: hasOptions(fields.type) ? options.map(option => option.label).filter(Boolean) : [],
  }));

export function getQuestionFormValues(question?: Question): z.input<typeof questionFormSchema> {
  return {
    text: question?.text ?? '',
    type: question?.type ?? 'single_choice',
    options: (question?.options.length ? question.options : ['', '']).map(label => ({ label })),
    required: question?.required ?? true,
  };
}
