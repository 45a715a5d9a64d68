import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Path } from 'react-native-svg';

import { Icon, Logo, Text, type IconName } from '../../../components';
import { LOGO_COLORS, useTheme } from '../../../theme';

const HIGHLIGHTS = [
  { name: 'offline', icon: 'cloud-check-outline' },
  { name: 'shelf', icon: 'camera-outline' },
  { name: 'insights', icon: 'lightbulb-on-outline' },
] as const satisfies { name: string; icon: IconName }[];

/** The hoops of a cask end, crossed by the logo's trend line. */
function Backdrop({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="items-end overflow-hidden" style={StyleSheet.absoluteFill}>
      <Svg width={size} height={size} viewBox="0 0 100 100" fill="none">
        {[22, 38, 54, 70].map(radius => (
          <Circle
            key={radius}
            cx={92}
            cy={14}
            r={radius}
            stroke={colors.onBrand}
            strokeOpacity={0.07}
            strokeWidth={5}
          />
        ))}
        <Path
          d="M58 40l13-12 9 7 24-20"
          stroke={LOGO_COLORS.cask}
          strokeWidth={1.2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

function Wordmark() {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <Logo size={48} />
      <Text variant="figure" color="onBrand" maxFontSizeMultiplier={1.2}>
        {t('common.appName')}
      </Text>
    </View>
  );
}

/** The brand above a form on a narrow window. */
export function BrandBanner() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View className="gap-3 bg-header px-6 pb-14" style={{ paddingTop: insets.top + 72 }}>
      <Backdrop size={260} />
      <Wordmark />
      <Text color="onBrand">{t('auth.brand.tagline')}</Text>
    </View>
  );
}

/** The brand beside a form on a wide window. */
export function BrandPanel() {
  const { t } = useTranslation();
  return (
    <View className="flex-1 justify-between gap-8 bg-header p-12">
      <Backdrop size={640} />
      <Wordmark />
      <View className="max-w-[440px] gap-5">
        <Text variant="display" color="onBrand">
          {t('auth.brand.tagline')}
        </Text>
        {HIGHLIGHTS.map(({ name, icon }) => (
          <View key={name} className="flex-row items-center gap-3">
            <View className="h-10 w-10 items-center justify-center rounded-field bg-on-brand/10">
              <Icon name={icon} color="onBrand" />
            </View>
            <Text color="onBrand" className="flex-1">
              {t(`auth.brand.${name}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
