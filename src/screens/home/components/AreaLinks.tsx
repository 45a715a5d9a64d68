import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconTile, SectionTitle, Text } from '../../../components';
import { useCurrentUser } from '../../../hooks';
import {
  getTabBarSections,
  listSections,
  SECTION_ICONS,
  useOpenSection,
} from '../../../navigation';
import { useBreakpoint } from '../../../theme';

/** Links to the areas that the tab bar lacks. A wide window has them in its permanent drawer. */
export function AreaLinks() {
  const { t } = useTranslation();
  const openSection = useOpenSection();
  const user = useCurrentUser();
  if (useBreakpoint().isWide) return null;

  const sections = listSections(user).filter(section => !getTabBarSections(user).includes(section));
  return (
    <>
      <SectionTitle title={t('home.more')} />
      <View className="flex-row flex-wrap rounded-card border border-border bg-card p-2">
        {sections.map(section => (
          <Pressable
            key={section}
            role="button"
            onPress={() => openSection(section)}
            className="w-1/4 items-center gap-1.5 py-2 active:opacity-60"
          >
            <IconTile icon={SECTION_ICONS[section].idle} />
            <Text variant="tab" className="text-center">
              {t(`common.navigation.sections.${section}`)}
            </Text>
          </Pressable>
        ))}
      </View>
    </>
  );
}
