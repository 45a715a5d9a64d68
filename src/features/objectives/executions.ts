import { createRecord, type Write } from '../../sync';
import { parseDecimal } from '../../utils/decimals';
import type { Execution, Objective } from './objectives';

export const MAX_REASON_LENGTH = 500;

/** What the rep has entered. `value` is `yes`, `no` or a number as typed. */
export interface ExecutionDraft {
  value: string;
  photoId: string | null;
  reason: string;
}

export const EMPTY_EXECUTION_DRAFT: ExecutionDraft = { value: '', photoId: null, reason: '' };

/** Returns why `draft` cannot be marked done, or null if it can. */
export function findEvidenceProblem({ evidence, target }: Objective, draft: ExecutionDraft) {
  switch (evidence) {
    case 'photo':
      return draft.photoId ? null : 'photoMissing';
    case 'yes_no':
      if (draft.value === 'yes') return null;
      return draft.value === 'no' ? 'answeredNo' : 'answerMissing';
    case 'number': {
      const number = parseDecimal(draft.value);
      if (number === null) return 'numberMissing';
      return number < (target ?? 0) ? 'belowTarget' : null;
    }
  }
}

function getValue({ evidence }: Objective, draft: ExecutionDraft, isDone: boolean): string | null {
  switch (evidence) {
    case 'photo':
      return null;
    case 'yes_no':
      return isDone ? 'yes' : 'no';
    case 'number':
      return parseDecimal(draft.value)?.toString() ?? null;
  }
}

/** A failed execution keeps the photo or the number that was taken. */
export function getOutcome(
  objective: Objective,
  draft: ExecutionDraft,
  status: Execution['status'],
) {
  const isDone = status === 'done';
  return {
    status,
    value: getValue(objective, draft, isDone),
    photoId: draft.photoId,
    reason: isDone ? null : draft.reason.trim(),
  };
}

export function buildExecutionWrite(
  objectiveExecutionCreate: Omit<Execution, 'userId'>,
  userId: string,
): Write {
  return {
    endpoint: 'createObjectiveExecution',
    args: { objectiveExecutionCreate },
    changes: [createRecord('objectiveExecutions', { ...objectiveExecutionCreate, userId })],
  };
}
