import { z } from 'zod';

import { parseDecimal } from '../../utils/decimals';
import { addDays, type PlainDate } from '../../utils/plainDates';
import { EVIDENCE_TYPES, type Objective } from './objectives';

const DEFAULT_DURATION_DAYS = 30;

export const objectiveFormSchema = z
  .object({
    title: z
      .string()
      .trim()
      .min(1, 'common.validation.required')
      .max(200, 'common.validation.tooLong'),
    description: z.string().trim().max(2000, 'common.validation.tooLong'),
    supplierId: z.string().nullable(),
    marketIds: z.array(z.string()),
    evidence: z.enum(EVIDENCE_TYPES),
    target: z.string().trim(),
    startDate: z.iso.date('common.validation.required'),
    endDate: z.iso.date('common.validation.required'),
  })
  .refine(({ evidence, target }) => evidence !== 'number' || !target || !!parseDecimal(target), {
    path: ['target'],
    message: 'objectives.form.targetInvalid',
  })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    message: 'objectives.form.endBeforeStart',
  })
  .transform(values => ({
    ...values,
    target: values.evidence === 'number' ? parseDecimal(values.target) : null,
  }));

export function getObjectiveFormValues(
  objective: Objective | undefined,
  today: PlainDate,
): z.input<typeof objectiveFormSchema> {
  return {
    title: '',
    description: '',
    supplierId: null,
    marketIds: [],
    evidence: 'photo',
    startDate: today,
    endDate: addDays(today, DEFAULT_DURATION_DAYS),
    ...objective,
    target: objective?.target?.toString() ?? '',
  };
}
