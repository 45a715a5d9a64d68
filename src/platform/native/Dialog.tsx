import { useEffect, useEffectEvent } from 'react';
import { BackHandler, View } from 'react-native';

import type { DialogProps } from '../interfaces/views';

export function Dialog({ isOpen, onRequestClose, children }: DialogProps) {
  // The newest listener wins, so a new `onRequestClose` must not subscribe again.
  const requestClose = useEffectEvent(onRequestClose);
  useEffect(() => {
    if (!isOpen) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen]);

  return (
    <View collapsable={false} className="flex-1" onAccessibilityEscape={onRequestClose}>
      {children}
    </View>
  );
}
