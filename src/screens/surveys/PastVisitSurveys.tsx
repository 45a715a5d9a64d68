import type { VisitProps } from '../visits/VisitTask';

export function PastVisitSurveys(_props: VisitProps) {
  return null;
}
