import { usePitchbookTask } from '../documents/usePitchbookTask';
import { useObjectivesTask } from '../objectives/useObjectivesTask';
import { useShelfTask } from '../shelf/useShelfTask';
import { useSurveysTask } from '../surveys/useSurveysTask';
import type { VisitProps, VisitTask } from './VisitTask';

export function useVisitTasks(props: VisitProps): VisitTask[] {
  const interaction = { accountId: props.account.id, visitId: props.visit.id };
  return [
    useShelfTask(props),
    useObjectivesTask(interaction, props.account),
    useSurveysTask(interaction, props.account),
    usePitchbookTask(props),
  ].filter(task => task !== null);
}

export function isTaskOpen(task: VisitTask): boolean {
  return task.doneCount < task.totalCount;
}

/** Returns the finished share of the expected steps. A note counts as one step. */
export function computeProgress(tasks: VisitTask[], hasNote: boolean): number {
  let doneCount = hasNote ? 1 : 0;
  let totalCount = 1;
  for (const task of tasks) {
    doneCount += Math.min(task.doneCount, task.totalCount);
    totalCount += task.totalCount;
  }
  return doneCount / totalCount;
}
