import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, Platform, type StyleProp, type ViewStyle } from 'react-native';
import { MOTION_DURATION_MS, useIsMotionEnabled } from '../theme';

interface FadeProps {
  /** False fades `children` out. They stay mounted. */
  isVisible?: boolean;
  /** Vertical distance in dp that `children` slide while they fade. */
  offset?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades `children` in on mount. With reduced motion, they appear and disappear at once. */
export function Fade({ isVisible = true, offset = 0, style, children }: FadeProps) {
  const isMotionEnabled = useIsMotionEnabled();
  const [opacity] = useState(() => new Animated.Value(isMotionEnabled ? 0 : 1));
  useEffect(() => {
    const toValue = isVisible ? 1 : 0;
    if (!isMotionEnabled) {
      opacity.setValue(toValue);
      return undefined;
    }
    const animation = Animated.timing(opacity, {
      toValue,
      duration: MOTION_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [isMotionEnabled, isVisible, opacity]);

  const translateY = opacity.interpolate({ inputRange: [0, 1], outputRange: [offset, 0] });
  return (
    <Animated.View style={[style, { opacity, transform: [{ translateY }] }]}>
      {children}
    </Animated.View>
  );
}
