import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, type RefObject } from 'react';
import { Platform } from 'react-native';

export type VirtualListRef<Item> = FlashListRef<Item>;

interface VirtualListProps<Item> extends Omit<FlashListProps<Item>, 'onScroll'> {
  ref?: RefObject<VirtualListRef<Item> | null>;
}

/**
 * A `FlashList` for use in a screen. On the web a covered screen has `display: none`, where every
 * row measures 0 and the list would render all of them. It unmounts there, and returns at the same row.
 */
export function VirtualList<Item>({ ref, ...props }: VirtualListProps<Item>) {
  const isFocused = useIsFocused();
  const ownRef = useRef<VirtualListRef<Item>>(null);
  const listRef = ref ?? ownRef;
  const firstVisibleIndexRef = useRef(0);

  if (Platform.OS !== 'web') {
    return <FlashList ref={listRef} {...props} />;
  }
  const restoredIndex = Math.min(firstVisibleIndexRef.current, (props.data?.length ?? 0) - 1);
  return (
    isFocused && (
      <FlashList
        ref={listRef}
        initialScrollIndex={restoredIndex > 0 ? restoredIndex : undefined}
        onScroll={({ nativeEvent }) => {
          // A last event follows 100 ms after scrolling ends, when the list may already be covered.
          if (listRef.current && nativeEvent.layoutMeasurement.height > 0) {
            firstVisibleIndexRef.current = listRef.current.getFirstVisibleIndex();
          }
        }}
        {...props}
      />
    )
  );
}
