import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION_DURATION_MS, SHADOWS, useIsMotionEnabled, useTheme } from '../../theme';
import { Button } from '../Button';
import { Fade } from '../Fade';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { useKeyboardHeight } from './useKeyboardHeight';

const TONE_ICONS = {
  success: 'check-circle-outline',
  primary: 'information-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
} as const;

interface ToastOptions {
  message: string;
  tone?: keyof typeof TONE_ICONS;
  onUndo?: () => void;
  action?: { label: string; onPress: () => void };
}

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
/** Distance in dp from the bottom safe area, which clears a tab bar or an action bar. */
const BOTTOM_OFFSET = 88;
const TOP_OFFSET = 8;

const styles = StyleSheet.create({ toast: { width: '100%', maxWidth: 480 } });

export const ToastContext = createContext<((options: ToastOptions) => void) | null>(null);

/** Returns a function that shows a toast in place of the current one. */
export function useToast() {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useToast requires an OverlayProvider ancestor.');
  return showToast;
}

export function useToastState() {
  const [toast, setToast] = useState<(ToastOptions & { id: number }) | null>(null);
  const showToast = useCallback(
    (options: ToastOptions) => setToast(current => ({ ...options, id: (current?.id ?? 0) + 1 })),
    [],
  );
  const removeToast = useCallback(() => setToast(null), []);
  return { toast, showToast, removeToast };
}

/** Returns true for `durationMs`, then false until the exit animation ends with `onHidden`. */
function useTimedVisibility(durationMs: number, onHidden: () => void): boolean {
  const exitMs = useIsMotionEnabled() ? MOTION_DURATION_MS : 0;
  const [isVisible, setIsVisible] = useState(true);
  useEffect(() => {
    const timers = [
      setTimeout(() => setIsVisible(false), durationMs),
      setTimeout(onHidden, durationMs + exitMs),
    ];
    return () => timers.forEach(clearTimeout);
  }, [durationMs, exitMs, onHidden]);
  return isVisible;
}

interface ToastProps extends ToastOptions {
  /** Keeps the toast clear of an open sheet. */
  isAtTop: boolean;
  onHidden: () => void;
}

export function Toast({
  message,
  tone = 'success',
  onUndo,
  action,
  isAtTop,
  onHidden,
}: ToastProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const shownAction = onUndo ? { label: t('common.actions.undo'), onPress: onUndo } : action;
  const isVisible = useTimedVisibility(
    shownAction ? DURATION_WITH_ACTION_MS : DURATION_MS,
    onHidden,
  );
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <View
      testID="toast"
      pointerEvents={shownAction ? 'box-none' : 'none'}
      className="absolute inset-x-0 items-center px-4"
      style={
        isAtTop
          ? { top: insets.top + TOP_OFFSET }
          : { bottom: keyboardHeight + insets.bottom + BOTTOM_OFFSET }
      }
    >
      <Fade isVisible={isVisible} offset={isAtTop ? -16 : 16} style={styles.toast}>
        <View
          role="status"
          className="min-h-[60px] flex-row items-center gap-3 rounded-2xl border border-l-[5px] border-border bg-card px-4 py-2"
          style={[SHADOWS.floating, { borderLeftColor: colors[tone] }]}
        >
          <IconTile icon={TONE_ICONS[tone]} tone={tone} size="small" />
          <Text className="flex-1">{message}</Text>
          {shownAction && (
            <Button
              variant="text"
              label={shownAction.label}
              onPress={() => {
                onHidden();
                shownAction.onPress();
              }}
            />
          )}
        </View>
      </Fade>
    </View>
  );
}
