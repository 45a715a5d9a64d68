import type { ReactElement } from 'react';

import { SortableList } from '../../../components/SortableList';
import { buildReorderWrite } from '../../../features/plan/planWrites';
import type { Stop } from '../../../features/plan/stops';
import { useEnqueueWrite } from '../../../hooks';

interface SortableStopsProps {
  stops: Stop[];
  gap: number;
  renderStop: (stop: Stop, index: number) => ReactElement;
}

export function SortableStops({ stops, gap, renderStop }: SortableStopsProps) {
  const enqueueWrite = useEnqueueWrite();
  return (
    <SortableList
      items={stops}
      gap={gap}
      renderItem={renderStop}
      onReorder={sortedStops => enqueueWrite(buildReorderWrite(sortedStops))}
    />
  );
}
