import { useState, type ReactNode, type Ref } from 'react';
import { RefreshControl, View, type ScrollView } from 'react-native';
import { useBreakpoint, useTheme } from '../theme';
import { FormScrollView } from './FormScrollView';
import { joinClasses } from './joinClasses';

export const CONTENT_WIDTH_CLASSES = {
  narrow: 'w-full max-w-[720px] self-center',
  wide: 'w-full max-w-[1280px] self-center',
  full: 'w-full',
};

export type ContentWidth = keyof typeof CONTENT_WIDTH_CLASSES;

/** Returns a list's `refreshControl`, which spins until the result of `onRefresh` settles. */
export function useRefreshControl(onRefresh?: () => unknown) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const refreshContent = async () => {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshContent}
      tintColor={colors.primary}
      colors={[colors.brand]}
    />
  );
}

export interface ScreenBodyProps {
  children: ReactNode;
  /** Maximum content width: `narrow` is 720 dp, `wide` is 1280 dp. */
  width?: ContentWidth;
  onRefresh?: () => unknown;
  /** Extra space in dp below the content. */
  bottomInset?: number;
  /** For a `SortableList` in `children`, which scrolls the body during a drag. */
  scrollRef?: Ref<ScrollView>;
}

/** A scrolling column with the screen margin and a 12 dp gap between children. */
export function ScreenBody({
  children,
  width = 'narrow',
  onRefresh,
  bottomInset = 0,
  scrollRef,
}: ScreenBodyProps) {
  const { isWide } = useBreakpoint();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FormScrollView
      ref={scrollRef}
      className="flex-1"
      contentContainerClassName="grow"
      refreshControl={refreshControl}
    >
      <View
        className={joinClasses('grow gap-3', isWide ? 'p-6' : 'p-4', CONTENT_WIDTH_CLASSES[width])}
      >
        {children}
        {bottomInset > 0 && <View style={{ height: bottomInset }} />}
      </View>
    </FormScrollView>
  );
}
