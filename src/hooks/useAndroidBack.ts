import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Runs `onBack` in place of Android's back action while the screen is focused and it is defined. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  const onBackRef = useRef(onBack);
  useEffect(() => {
    onBackRef.current = onBack;
  });

  // The latest listener runs first, so this one subscribes once and stays behind an open sheet's.
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBackRef.current?.();
        return onBackRef.current !== undefined;
      });
      return () => subscription.remove();
    }, []),
  );
}
