import { useImperativeHandle, useRef, type Ref, type RefObject } from 'react';
import {
  Platform,
  ScrollView,
  TextInput,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type View,
} from 'react-native';

/** Space in dp below the input, for its hint or error. */
const INPUT_MARGIN = 32;

interface FormScrollViewProps extends Omit<ScrollViewProps, 'onLayout' | 'onScroll'> {
  ref?: Ref<ScrollView | null>;
}

/**
 * A `ScrollView` for use in a `KeyboardAvoidingView`. When the keyboard shrinks it, it scrolls the
 * focused input into view. Android does that itself; iOS does not for a multiline input.
 */
export function FormScrollView({ ref, ...props }: FormScrollViewProps) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollRef.current, []);

  const revealFocusedInput = ({ nativeEvent }: LayoutChangeEvent) => {
    const viewportHeight = nativeEvent.layout.height;
    if (!contentRef.current) return;
    // The callback does not run for an input outside this view.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const y = top + height + INPUT_MARGIN - viewportHeight;
        if (y > scrollOffsetRef.current) scrollRef.current?.scrollTo({ y });
      },
    );
  };
  const iosProps: ScrollViewProps = {
    innerViewRef: contentRef as RefObject<View>,
    onLayout: revealFocusedInput,
    onScroll: ({ nativeEvent }) => {
      scrollOffsetRef.current = nativeEvent.contentOffset.y;
    },
  };
  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      {...props}
      {...(Platform.OS === 'ios' && iosProps)}
    />
  );
}
