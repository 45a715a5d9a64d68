import type { VisitProps, VisitTask } from '../visits/VisitTask';

export function useObjectivesTask(_props: VisitProps): VisitTask | null {
  return null;
}
