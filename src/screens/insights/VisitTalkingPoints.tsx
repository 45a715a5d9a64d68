import type { VisitProps } from '../visits/VisitTask';

export function VisitTalkingPoints(_props: VisitProps) {
  return null;
}
