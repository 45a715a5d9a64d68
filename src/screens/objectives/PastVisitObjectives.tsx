import type { VisitProps } from '../visits/VisitTask';

export function PastVisitObjectives(_props: VisitProps) {
  return null;
}
