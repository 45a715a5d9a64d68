import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, useContext, useRef, type Ref, type RefObject } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { useRowTransition } from './useRowTransition';

export type VirtualListRef<Item> = FlashListRef<Item>;

interface VirtualListProps<Item> extends Omit<FlashListProps<Item>, 'onScroll'> {
  ref?: RefObject<VirtualListRef<Item> | null>;
}

const IsAnimatingContext = createContext(false);

/** A browser has no `LayoutAnimation`, so its cells move by a CSS transition. */
function WebCell({ index, ...props }: ViewProps & { index: number; ref?: Ref<View> }) {
  // The web client orders the Tab key by `data-row-index`.
  const dataProps = { dataSet: { rowIndex: index } };
  const isAnimating = useContext(IsAnimatingContext);
  return (
    <View
      {...props}
      {...dataProps}
      className={isAnimating ? 'web:transition-[top] web:duration-200 web:ease-out' : ''}
    />
  );
}

/**
 * A `FlashList` for use in a screen, which animates a single added or removed row.
 *
 * On the web a covered screen has `display: none`, where every
 * row measures 0 and the list would render all of them. It unmounts there, and returns at the same row.
 */
export function VirtualList<Item>({ ref, data, ...props }: VirtualListProps<Item>) {
  const isFocused = useIsFocused();
  const ownRef = useRef<VirtualListRef<Item>>(null);
  const listRef = ref ?? ownRef;
  const firstVisibleIndexRef = useRef(0);
  const { shownRows, isAnimating } = useRowTransition(data, props.keyExtractor, listRef);

  if (Platform.OS !== 'web') {
    return <FlashList ref={listRef} data={shownRows} {...props} />;
  }
  const restoredIndex = Math.min(firstVisibleIndexRef.current, (shownRows?.length ?? 0) - 1);
  return (
    isFocused && (
      <IsAnimatingContext.Provider value={isAnimating}>
        <FlashList
          ref={listRef}
          data={shownRows}
          CellRendererComponent={WebCell}
          initialScrollIndex={restoredIndex > 0 ? restoredIndex : undefined}
          onScroll={({ nativeEvent }) => {
            // A last event follows 100 ms after scrolling ends, when the list may already be covered.
            if (listRef.current && nativeEvent.layoutMeasurement.height > 0) {
              firstVisibleIndexRef.current = listRef.current.getFirstVisibleIndex();
            }
          }}
          {...props}
        />
      </IsAnimatingContext.Provider>
    )
  );
}
