import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, joinClasses, Text } from '../components';
import { useCurrentUser } from '../hooks';
import { useHasRoomForTabBar, useOpenSection } from './hooks';
import { getTabBarSections, getTabName, SECTION_ICONS } from './sections';

/** Shown on a section's root screen only; deeper screens have their own action bar. */
export function TabBar({ state, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const openSection = useOpenSection();
  const hasRoomForTabBar = useHasRoomForTabBar();
  const focusedTab = state.routes[state.index];
  const stackDepth = focusedTab.state?.routes.length ?? 1;
  if (!hasRoomForTabBar || stackDepth > 1) return null;

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-card px-1"
      style={{ paddingBottom: insets.bottom }}
    >
      {getTabBarSections(user).map(section => {
        const isFocused = focusedTab.name === getTabName(section);
        const color = isFocused ? 'primary' : 'muted';
        return (
          <Pressable
            key={section}
            role="tab"
            aria-selected={isFocused}
            onPress={() => openSection(section)}
            className="flex-1 items-center gap-0.5 py-2 active:opacity-60"
          >
            <View
              className={joinClasses(
                'h-[30px] w-14 items-center justify-center rounded-full',
                isFocused && 'bg-primary/12',
              )}
            >
              <Icon name={SECTION_ICONS[section][isFocused ? 'active' : 'idle']} color={color} />
            </View>
            <Text variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {t(`common.navigation.sections.${section}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
