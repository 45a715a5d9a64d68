import { View, type ViewProps } from 'react-native';

/** A view that, while `isInert`, is out of reach of touches, screen readers and the Tab key. */
export function InertView({ isInert, ...props }: ViewProps & { isInert: boolean }) {
  // Only react-native-web reads `inert`, so React Native's types lack it.
  const inertProps = { inert: isInert, 'aria-hidden': isInert };
  return (
    // A collapsable view would detach its native children whenever `aria-hidden` changes.
    <View
      collapsable={false}
      pointerEvents={isInert ? 'none' : 'auto'}
      {...props}
      {...inertProps}
    />
  );
}
