import type { ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { Icon } from './Icon';

export interface SortableListProps<Item> {
  items: Item[];
  gap: number;
  /** The result must contain a `DragHandle`. */
  renderItem: (item: Item, index: number) => ReactElement;
  onReorder: (items: Item[]) => void;
  /** The `scrollRef` of the enclosing screen, which scrolls while a row is held near its edge. */
  scrollRef?: AnimatedRef<ScrollView>;
}

/** Hidden from screen readers, so each row also needs buttons that move it. */
export function DragHandle() {
  return (
    <Sortable.Handle>
      <View aria-hidden testID="drag-handle" className="h-11 w-11 items-center justify-center">
        <Icon name="drag" />
      </View>
    </Sortable.Handle>
  );
}

export function SortableList<Item extends { id: string }>({
  items,
  gap,
  renderItem,
  onReorder,
  scrollRef,
}: SortableListProps<Item>) {
  return (
    <Sortable.Grid
      customHandle
      data={items}
      rowGap={gap}
      scrollableRef={scrollRef}
      overDrag="none"
      activeItemScale={1.02}
      dragActivationDelay={0}
      // A quick drag passes the default 5 dp before its first frame, which would cancel it.
      dragActivationFailOffset={Infinity}
      renderItem={({ item, index }) => renderItem(item, index)}
      onDragEnd={({ data, fromIndex, toIndex }) => {
        if (fromIndex !== toIndex) onReorder(data);
      }}
    />
  );
}
