import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  FormSelectField,
  FormTextField,
  Notice,
  Screen,
  SectionTitle,
  Text,
  useDiscardGuard,
} from '../../components';
import { buildSettingsSchema, CURRENCIES } from '../../features/admin/adminSchemas';
import { pickChangedFields } from '../../features/admin/listRows';
import { useOrg } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import { usePlatform } from '../../platform';
import { useUpdateOrgMutation } from '../../services/generatedApi';
import { ReadOnlyNotice } from './components/ReadOnlyNotice';
import { useAdminForm } from './useAdminForm';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const appVersion = usePlatform().device.getAppVersion();
  const [updateOrg] = useUpdateOrgMutation();
  // The org as the form opened, so that a save does not revert another admin's edit.
  const [org] = useState(useOrg());
  const { control, status } = useAdminForm({
    schema: buildSettingsSchema(appVersion),
    defaultValues: {
      name: org.name,
      currency: org.currency,
      sessionTimeoutMin: String(org.sessionTimeoutMin),
      suspendAfterDays: String(org.suspendAfterDays),
      visitIntervalDaysA: String(org.visitIntervalDaysA),
      visitIntervalDaysB: String(org.visitIntervalDaysB),
      visitIntervalDaysC: String(org.visitIntervalDaysC),
      minSupportedVersion: org.minSupportedVersion,
      latestVersion: org.latestVersion,
    },
    save: values => updateOrg({ orgUpdate: pickChangedFields(values, org) }),
    successMessage: t('admin.settings.saved'),
    onSaved: () => {
      disableGuard();
      navigation.goBack();
    },
  });
  const disableGuard = useDiscardGuard(status.isDirty);

  return (
    <Screen
      title={t('admin.settings.title')}
      subheader={
        status.errorMessage && (
          <View className="px-4 pt-4">
            <Notice tone="danger" message={status.errorMessage} />
          </View>
        )
      }
      footer={
        <Button
          label={t('common.actions.save')}
          onPress={status.submit}
          isLoading={status.isSubmitting}
          className="flex-1"
        />
      }
    >
      <ReadOnlyNotice />
      <Card>
        <FormTextField control={control} name="name" label={t('admin.settings.name')} />
        <FormSelectField
          control={control}
          name="currency"
          label={t('admin.settings.currency')}
          hint={t('admin.settings.currencyHint')}
          options={CURRENCIES.map(value => ({
            value,
            label: `${t(`admin.currencies.${value}`)} (${value})`,
          }))}
        />
      </Card>
      <SectionTitle title={t('admin.settings.security')} />
      <Card>
        {(['sessionTimeoutMin', 'suspendAfterDays'] as const).map(name => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`admin.settings.${name}`)}
            hint={t(`admin.settings.${name}Hint`)}
            inputMode="numeric"
          />
        ))}
      </Card>
      <SectionTitle title={t('admin.settings.visitIntervals')} />
      <Card>
        <View className="flex-row gap-3">
          {(['A', 'B', 'C'] as const).map(tier => (
            <FormTextField
              key={tier}
              control={control}
              name={`visitIntervalDays${tier}`}
              label={t('common.tier', { tier })}
              inputMode="numeric"
              className="flex-1"
            />
          ))}
        </View>
        <Text variant="secondary">{t('admin.settings.visitIntervalsHint')}</Text>
      </Card>
      <SectionTitle title={t('admin.settings.versions')} />
      <Card>
        {(['minSupportedVersion', 'latestVersion'] as const).map(name => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`admin.settings.${name}`)}
            hint={t(`admin.settings.${name}Hint`, { version: appVersion })}
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
          />
        ))}
      </Card>
    </Screen>
  );
}
