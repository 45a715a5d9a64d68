import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBreakpoint } from '../../theme';
import { Fade } from '../Fade';
import { FormScrollView } from '../FormScrollView';
import { IconButton } from '../IconButton';
import { joinClasses } from '../joinClasses';
import { Text } from '../Text';
import { useIsLayerOpen } from './LayerView';
import { Portal } from './Portal';

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  children?: ReactNode;
  /** Fixed content below the title, such as a `SearchField`. */
  subheader?: ReactNode;
  /** A row of buttons; the primary one takes `className="flex-1"`. */
  footer?: ReactNode;
  /** False gives `children` a tall, unpadded box, for a virtualized list. */
  isScrollable?: boolean;
}

const styles = StyleSheet.create({
  sheet: { width: '100%', flexShrink: 1 },
  dialog: { width: '100%', maxWidth: 520, flexShrink: 1 },
});

function SheetPanel({
  onClose,
  title,
  subtitle,
  children,
  subheader,
  footer,
  isScrollable = true,
}: SheetProps) {
  const { t } = useTranslation();
  const { isMedium: isDialog } = useBreakpoint();
  const isOpen = useIsLayerOpen();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1">
      <Fade isVisible={isOpen} style={StyleSheet.absoluteFill}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          className="flex-1 web:cursor-default bg-scrim/60"
        />
      </Fade>
      <View
        pointerEvents="box-none"
        className={joinClasses(
          'flex-1 items-center',
          isDialog ? 'justify-center pb-6' : 'justify-end',
        )}
        style={{ paddingTop: insets.top + 24 }}
      >
        <Fade
          isVisible={isOpen}
          offset={isDialog ? 12 : 80}
          style={isDialog ? styles.dialog : styles.sheet}
        >
          <View
            className={joinClasses(
              'shrink overflow-hidden bg-card',
              isDialog ? 'rounded-sheet' : 'rounded-t-sheet',
            )}
            style={{ paddingBottom: isDialog ? undefined : insets.bottom }}
          >
            <View className="flex-row items-start gap-2 pb-1 pl-5 pr-3 pt-4">
              <View className="min-h-11 flex-1 justify-center">
                <Text role="heading" variant="section">
                  {title}
                </Text>
                {!!subtitle && <Text variant="secondary">{subtitle}</Text>}
              </View>
              <IconButton
                icon="close"
                accessibilityLabel={t('common.actions.close')}
                onPress={onClose}
              />
            </View>
            {subheader && <View className="gap-3 px-5 py-2">{subheader}</View>}
            {isScrollable ? (
              <FormScrollView className="grow-0" contentContainerClassName="gap-4 px-5 pb-5 pt-2">
                {children}
              </FormScrollView>
            ) : (
              <View className="h-[520px] shrink">{children}</View>
            )}
            {footer && (
              <View className="flex-row gap-2 border-t border-border px-5 py-3">{footer}</View>
            )}
          </View>
        </Fade>
      </View>
    </KeyboardAvoidingView>
  );
}

/** A bottom sheet on a phone and a centered dialog on wider windows. Sheets can stack. */
export function Sheet(props: SheetProps) {
  const { isOpen, onClose, title } = props;
  useEffect(() => {
    if (isOpen && Keyboard.isVisible()) Keyboard.dismiss();
  }, [isOpen]);
  if (!isOpen) return null;
  return (
    <Portal title={title} isSheet onRequestClose={onClose}>
      <SheetPanel {...props} />
    </Portal>
  );
}
