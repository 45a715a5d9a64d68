import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Puts its `Column` children side by side where each gets 400 dp, and stacks them otherwise. */
export function Columns({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-x-6 gap-y-3">{children}</View>;
}

export function Column({ children }: { children: ReactNode }) {
  return <View className="shrink grow basis-[400px] gap-3">{children}</View>;
}
