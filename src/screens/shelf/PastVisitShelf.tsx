import type { VisitProps } from '../visits/VisitTask';

export function PastVisitShelf(_props: VisitProps) {
  return null;
}
