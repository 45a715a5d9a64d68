import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Avatar,
  Button,
  Card,
  DetailList,
  Field,
  Hero,
  ListRow,
  RowGroup,
  Screen,
  SectionTitle,
  SegmentedControl,
  Text,
} from '../../components';
import {
  useAppSelector,
  useCurrentUser,
  useOrg,
  usePreferences,
  useRecordsById,
} from '../../hooks';
import { getDeviceLanguage, LANGUAGES, useFormatters } from '../../i18n';
import { hasAccess, type ScreenProps } from '../../navigation';
import { usePlatform } from '../../platform';
import { selectPendingCount } from '../../sync';
import { useSignOut } from '../auth/useSignOut';

const THEMES = ['system', 'light', 'dark'] as const;

function PreferencesCard() {
  const { t } = useTranslation();
  const { language, setLanguage, theme, setTheme } = usePreferences();
  return (
    <Card>
      <Field label={t('profile.language')}>
        <SegmentedControl
          accessibilityLabel={t('profile.language')}
          options={LANGUAGES.map(value => ({ value, label: t(`profile.languages.${value}`) }))}
          value={language ?? getDeviceLanguage()}
          onChange={setLanguage}
        />
      </Field>
      <Field label={t('profile.theme')}>
        <SegmentedControl
          accessibilityLabel={t('profile.theme')}
          options={THEMES.map(value => ({ value, label: t(`profile.themes.${value}`) }))}
          value={theme}
          onChange={setTheme}
        />
      </Field>
    </Card>
  );
}

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { device } = usePlatform();
  const user = useCurrentUser();
  const org = useOrg();
  const signOut = useSignOut();
  const marketsById = useRecordsById('markets');
  const pendingCount = useAppSelector(selectPendingCount);
  const role = t(`common.roles.${user.role}`);
  const marketNames = user.marketIds.flatMap(id => marketsById[id]?.name ?? []).join(', ');
  return (
    <Screen
      title={t('profile.title')}
      hero={
        <View className="flex-row items-center gap-4">
          <Avatar name={user.name} variant="header" />
          <View className="flex-1">
            <Hero
              title={user.name}
              subtitle={user.isAdmin ? `${role} · ${t('profile.admin')}` : role}
            />
          </View>
        </View>
      }
    >
      <DetailList
        items={[
          { label: t('profile.email'), value: user.email },
          { label: t('profile.organization'), value: org.name },
          {
            label: t('profile.markets'),
            value: hasAccess(user, 'managers')
              ? t('common.allMarkets')
              : marketNames || t('common.none'),
          },
        ]}
      />
      <SectionTitle title={t('profile.preferences')} />
      <PreferencesCard />
      <SectionTitle title={t('profile.security')} />
      <RowGroup>
        <ListRow
          icon="lock-outline"
          title={t('profile.changePassword')}
          subtitle={t('profile.lockAfter', {
            duration: formatDuration(org.sessionTimeoutMin * 60),
          })}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          icon={pendingCount > 0 ? 'cloud-upload-outline' : 'cloud-check-outline'}
          tone={pendingCount > 0 ? 'warning' : 'success'}
          title={t('profile.pendingChanges')}
          subtitle={
            pendingCount > 0
              ? t('profile.pendingCount', { count: pendingCount })
              : t('profile.allSynced')
          }
          onPress={() => navigation.navigate('PendingChanges')}
        />
      </RowGroup>
      <Button
        variant="secondary"
        icon="logout"
        label={t('common.navigation.signOut')}
        onPress={signOut}
      />
      <Text variant="caption" className="text-center">
        {t('profile.version', { version: device.getAppVersion() })}
      </Text>
    </Screen>
  );
}
