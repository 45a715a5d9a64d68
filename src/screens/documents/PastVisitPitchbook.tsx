import type { VisitProps } from '../visits/VisitTask';

export function PastVisitPitchbook(_props: VisitProps) {
  return null;
}
