import type { VisitProps, VisitTask } from '../visits/VisitTask';

export function useShelfTask(_props: VisitProps): VisitTask | null {
  return null;
}
