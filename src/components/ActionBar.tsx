import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useBreakpoint } from '../theme';
import { joinClasses } from './joinClasses';
import { CONTENT_WIDTH_CLASSES, type ContentWidth } from './ScreenBody';

interface ActionBarProps {
  /** A row of buttons; the primary one takes `className="flex-1"`. */
  children: ReactNode;
  width?: ContentWidth;
  bottomInset?: number;
}

export function ActionBar({ children, width = 'narrow', bottomInset = 0 }: ActionBarProps) {
  const { isWide } = useBreakpoint();
  return (
    <View className="border-t border-border bg-card" style={{ paddingBottom: bottomInset }}>
      <View
        className={joinClasses(
          'items-end py-3',
          isWide ? 'px-6' : 'px-4',
          CONTENT_WIDTH_CLASSES[width],
        )}
      >
        <View
          className={joinClasses(
            'w-full flex-row items-center gap-2',
            isWide && width !== 'narrow' && 'max-w-[520px]',
          )}
        >
          {children}
        </View>
      </View>
    </View>
  );
}
