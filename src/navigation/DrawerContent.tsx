import { useDrawerStatus, type DrawerContentComponentProps } from '@react-navigation/drawer';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar, Button, Icon, InertView, joinClasses, Logo, Text } from '../components';
import { useCurrentUser, useOrg } from '../hooks';
import { usePlatform } from '../platform';
import { useSignOut } from '../screens/auth/useSignOut';
import { useBreakpoint } from '../theme';
import { useOpenSection } from './hooks';
import { findSectionByTabName, listSections, SECTION_ICONS, type SectionName } from './sections';

function BrandHeader() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-row items-center gap-3 px-5 pb-2" style={{ paddingTop: insets.top + 20 }}>
      <Logo size={38} />
      <Text variant="title">{t('common.appName')}</Text>
    </View>
  );
}

function ProfileHeader() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const user = useCurrentUser();
  const org = useOrg();
  return (
    <View className="bg-header px-5 pb-5" style={{ paddingTop: insets.top + 20 }}>
      <Avatar name={user.name} variant="header" />
      <Text variant="section" color="onBrand" numberOfLines={2} className="mt-3">
        {user.name}
      </Text>
      <Text variant="secondary" color="onBrand" numberOfLines={2}>
        {`${t(`common.roles.${user.role}`)} · ${org.name}`}
      </Text>
    </View>
  );
}

interface DrawerItemProps {
  section: SectionName;
  isFocused: boolean;
  onPress: () => void;
}

function DrawerItem({ section, isFocused, onPress }: DrawerItemProps) {
  const { t } = useTranslation();
  const color = isFocused ? 'primary' : 'foreground';
  return (
    <Pressable
      role="link"
      aria-current={isFocused ? 'page' : undefined}
      onPress={onPress}
      className={joinClasses(
        'min-h-12 flex-row items-center gap-3 rounded-2xl px-3.5 active:opacity-60',
        isFocused ? 'bg-primary/12' : 'hover:bg-muted/5',
      )}
    >
      <Icon name={SECTION_ICONS[section].idle} color={color} />
      <Text variant="bodyStrong" color={color} className="flex-1">
        {t(`common.navigation.sections.${section}`)}
      </Text>
    </Pressable>
  );
}

function DrawerMenu({ state, navigation }: DrawerContentComponentProps) {
  const { t } = useTranslation();
  const { isWide } = useBreakpoint();
  const insets = useSafeAreaInsets();
  const user = useCurrentUser();
  const signOut = useSignOut();
  const openSection = useOpenSection();
  const focusedSection =
    findSectionByTabName(getFocusedRouteNameFromRoute(state.routes[0])) ?? 'Home';
  const sections = listSections(user);

  return (
    <View role="navigation" className="flex-1" style={{ paddingBottom: insets.bottom }}>
      <ScrollView bounces={false}>
        {isWide ? <BrandHeader /> : <ProfileHeader />}
        <View className="p-3.5">
          {sections.map(section => (
            <DrawerItem
              key={section}
              section={section}
              isFocused={section === focusedSection}
              onPress={() => {
                navigation.closeDrawer();
                openSection(section);
              }}
            />
          ))}
        </View>
      </ScrollView>
      <View className="border-t border-border px-4 py-3">
        <Button
          variant="secondary"
          icon="logout"
          label={t('common.navigation.signOut')}
          onPress={signOut}
        />
      </View>
    </View>
  );
}

export function DrawerContent(props: DrawerContentComponentProps) {
  const { t } = useTranslation();
  const { Dialog } = usePlatform();
  const { isWide: isPermanent } = useBreakpoint();
  const isOpen = useDrawerStatus() === 'open';
  // The menu mounts when it is first shown, which keeps it out of the first frame.
  const [hasBeenShown, setHasBeenShown] = useState(false);
  if (!hasBeenShown && (isOpen || isPermanent)) setHasBeenShown(true);

  return (
    <InertView isInert={!isOpen && !isPermanent} className="flex-1">
      <Dialog
        isOpen={isOpen && !isPermanent}
        accessibilityLabel={t('common.navigation.menu')}
        onRequestClose={() => props.navigation.closeDrawer()}
      >
        {hasBeenShown && <DrawerMenu {...props} />}
      </Dialog>
    </InertView>
  );
}
