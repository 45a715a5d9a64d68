import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionBar } from './ActionBar';
import { FAB_CLEARANCE } from './Fab';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { ScreenFrameContext } from './ScreenFrame';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps, Omit<ScreenBodyProps, 'bottomInset'> {
  /** False renders `children` in a plain full-size view, for a list, a map or a viewer. */
  isScrollable?: boolean;
  /** Fixed content between the header and the body, for example `Tabs`. */
  subheader?: ReactNode;
  /** Buttons of the bottom action bar. */
  footer?: ReactNode;
  fab?: ReactNode;
}

export function Screen({
  children,
  width,
  onRefresh,
  scrollRef,
  isScrollable = true,
  subheader,
  footer,
  fab,
  ...headerProps
}: ScreenProps) {
  const { banner, hasTabBar } = useContext(ScreenFrameContext);
  const insets = useSafeAreaInsets();
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  // Android draws edge to edge and does not resize the window, so both platforms use padding.
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-background">
      <ScreenHeader {...headerProps} width={width} />
      {banner}
      {subheader}
      <View
        className="flex-1"
        style={{
          marginLeft: insets.left,
          marginRight: insets.right,
          marginBottom: footer ? undefined : bottomInset,
        }}
      >
        {isScrollable ? (
          <ScreenBody
            width={width}
            onRefresh={onRefresh}
            scrollRef={scrollRef}
            bottomInset={fab ? FAB_CLEARANCE - 28 : 0}
          >
            {children}
          </ScreenBody>
        ) : (
          children
        )}
        {fab}
      </View>
      {footer && (
        <ActionBar width={width} bottomInset={bottomInset}>
          {footer}
        </ActionBar>
      )}
    </KeyboardAvoidingView>
  );
}
