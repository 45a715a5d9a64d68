import type { ReactNode } from 'react';
import { ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../../theme';

/** A full-window page without a header, for states that replace the whole app. */
export function CenteredPage({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const { scheme } = useTheme();
  return (
    <ScrollView className="flex-1 bg-background" contentContainerClassName="grow justify-center">
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <View
        className="w-full max-w-[440px] self-center"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        {children}
      </View>
    </ScrollView>
  );
}
