import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { TINT_CLASSES, TONE_COLOR_NAMES, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { joinClasses } from './joinClasses';
import { SwipeContext } from './SwipeContext';
import { Text } from './Text';

export interface SwipeAction {
  label: string;
  icon: IconName;
  tone?: Tone;
  onPress: () => void;
}

interface SwipeRowProps {
  /** Hidden from screen readers, so each action also needs a visible control. */
  actions: SwipeAction[];
  /** Needs an opaque background, which covers the actions. */
  children: ReactNode;
  /** In a recycling list, the id of the item. The row closes when it changes. */
  recycleKey?: string;
}

export function SwipeRow({ actions, children, recycleKey }: SwipeRowProps) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);
  useEffect(() => {
    const swipeable = swipeableRef.current;
    return () => {
      swipeable?.reset();
      setIsSwiped(false);
    };
  }, [recycleKey]);

  const renderActions = () => (
    <View aria-hidden className="flex-row gap-2 pl-2">
      {actions.map(({ label, icon, tone = 'primary', onPress }) => (
        <Pressable
          key={label}
          tabIndex={-1}
          onPress={() => {
            swipeableRef.current?.close();
            onPress();
          }}
          className={joinClasses(
            'min-w-[76px] items-center justify-center gap-1 rounded-card px-2 active:opacity-70',
            TINT_CLASSES[tone],
          )}
        >
          <Icon name={icon} color={TONE_COLOR_NAMES[tone]} />
          <Text variant="captionStrong" color={TONE_COLOR_NAMES[tone]}>
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <SwipeContext.Provider value={isSwiped}>{children}</SwipeContext.Provider>
      {/* A press on a swiped row closes it and does not reach the row's own controls. */}
      {isSwiped && (
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => swipeableRef.current?.close()}
          className="absolute inset-0"
        />
      )}
    </ReanimatedSwipeable>
  );
}
