import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollView, joinClasses, Text } from '../../../components';
import { useBreakpoint } from '../../../theme';
import { BrandBanner, BrandPanel } from './BrandPanel';

interface AuthPageProps {
  title: string;
  subtitle: string;
  children: ReactNode;
}

/** The layout of the forms that come before the app: sign-in, lock, invitation and reset. */
export function AuthPage({ title, subtitle, children }: AuthPageProps) {
  const { isWide } = useBreakpoint();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 flex-row bg-background">
      <StatusBar barStyle="light-content" />
      {isWide && <BrandPanel />}
      <FormScrollView className="flex-1" contentContainerClassName="grow" bounces={false}>
        {!isWide && <BrandBanner />}
        <View
          className={joinClasses(
            'grow bg-background px-6 pt-7',
            isWide ? 'justify-center' : '-mt-7 rounded-t-sheet',
          )}
          style={{ paddingBottom: insets.bottom + 28 }}
        >
          <View className="w-full max-w-[400px] gap-4 self-center">
            <View className="gap-1">
              <Text role="heading" variant="title">
                {title}
              </Text>
              <Text color="muted">{subtitle}</Text>
            </View>
            {children}
          </View>
        </View>
      </FormScrollView>
    </KeyboardAvoidingView>
  );
}
