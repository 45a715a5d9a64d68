import type { VisitProps, VisitTask } from '../visits/VisitTask';

export function usePitchbookTask(_props: VisitProps): VisitTask | null {
  return null;
}
