import type { VisitProps, VisitTask } from '../visits/VisitTask';

export function useSurveysTask(_props: VisitProps): VisitTask | null {
  return null;
}
