import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBreakpoint } from '../theme';
import { IconButton } from './IconButton';
import { joinClasses } from './joinClasses';
import { CONTENT_WIDTH_CLASSES, type ContentWidth } from './ScreenBody';
import { ScreenFrameContext } from './ScreenFrame';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  /** Controls at the right, in the `header` variant of `IconButton` or `Button`. */
  actions?: ReactNode;
  /** Content below the title row, usually a `Hero`. */
  hero?: ReactNode;
  /** Replaces the navigator's back action. */
  onBack?: () => void;
  /** Aligns `hero` with the screen's content. */
  width?: ContentWidth;
}

export function ScreenHeader({
  title,
  actions,
  hero,
  onBack,
  width = 'narrow',
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const frame = useContext(ScreenFrameContext);
  const insets = useSafeAreaInsets();
  const { isWide } = useBreakpoint();
  const goBack = onBack ?? frame.onBack;
  return (
    <View
      className="bg-header"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View
        className={joinClasses(
          'flex-row items-center',
          isWide ? 'min-h-16 px-3' : 'min-h-14 px-1.5',
        )}
      >
        {goBack && (
          <IconButton
            variant="header"
            icon="arrow-left"
            accessibilityLabel={t('common.actions.back')}
            onPress={goBack}
          />
        )}
        {!goBack && frame.onOpenMenu && (
          <IconButton
            variant="header"
            icon="menu"
            accessibilityLabel={t('common.navigation.openMenu')}
            onPress={frame.onOpenMenu}
          />
        )}
        <Text
          role="heading"
          variant="header"
          color="onBrand"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          className={joinClasses('flex-1', goBack || frame.onOpenMenu ? 'ml-0.5' : 'ml-3')}
        >
          {title}
        </Text>
        {actions}
        {frame.status}
      </View>
      {hero && (
        <View
          className={joinClasses('pb-4', isWide ? 'px-6' : 'px-4', CONTENT_WIDTH_CLASSES[width])}
        >
          {hero}
        </View>
      )}
    </View>
  );
}

interface HeroProps {
  title: string;
  overline?: string;
  subtitle?: string;
  children?: ReactNode;
}

export function Hero({ title, overline, subtitle, children }: HeroProps) {
  return (
    <View>
      {!!overline && (
        <Text variant="secondary" color="onBrand">
          {overline}
        </Text>
      )}
      <Text
        role="heading"
        variant="title"
        color="onBrand"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
      >
        {title}
      </Text>
      {!!subtitle && (
        <Text variant="secondary" color="onBrand" maxFontSizeMultiplier={1.4}>
          {subtitle}
        </Text>
      )}
      {children && <View className="mt-3">{children}</View>}
    </View>
  );
}
