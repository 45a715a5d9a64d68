import { SortableList, type SortableListProps } from '../../../components/SortableList';
import { buildReorderWrite } from '../../../features/plan/planWrites';
import type { Stop } from '../../../features/plan/stops';
import { useEnqueueWrite } from '../../../hooks';

export function SortableStops(props: Omit<SortableListProps<Stop>, 'onReorder'>) {
  const enqueueWrite = useEnqueueWrite();
  return <SortableList {...props} onReorder={stops => enqueueWrite(buildReorderWrite(stops))} />;
}
