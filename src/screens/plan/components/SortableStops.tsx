import type { ReactElement } from 'react';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { Icon } from '../../../components';
import { buildReorderWrite } from '../../../features/plan/planWrites';
import type { Stop } from '../../../features/plan/stops';
import { useEnqueueWrite } from '../../../hooks';

interface SortableStopsProps {
  stops: Stop[];
  gap: number;
  /** The result must contain a `DragHandle`. */
  renderStop: (stop: Stop, index: number) => ReactElement;
}

/** Screen readers and keyboards reorder through the stop's sheet instead. */
export function DragHandle() {
  return (
    <Sortable.Handle>
      <View aria-hidden testID="drag-handle" className="h-11 w-11 items-center justify-center">
        <Icon name="drag" />
      </View>
    </Sortable.Handle>
  );
}

export function SortableStops({ stops, gap, renderStop }: SortableStopsProps) {
  const enqueueWrite = useEnqueueWrite();
  return (
    <Sortable.Grid
      customHandle
      data={stops}
      rowGap={gap}
      overDrag="vertical"
      activeItemScale={1.02}
      dragActivationDelay={0}
      // A quick drag passes the default 5 dp before its first frame, which would cancel it.
      dragActivationFailOffset={Infinity}
      renderItem={({ item, index }) => renderStop(item, index)}
      onDragEnd={({ data, fromIndex, toIndex }) => {
        if (fromIndex !== toIndex) enqueueWrite(buildReorderWrite(data));
      }}
    />
  );
}
