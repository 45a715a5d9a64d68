import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  FormMultiSelectField,
  FormSegmentedField,
  FormSelectField,
  FormTextField,
  Screen,
  SectionTitle,
} from '../../../components';
import { CHANNELS, TIERS, type Account } from '../../../features/accounts/types';
import { useRecord, useRecordOptions } from '../../../hooks';
import type { ScreenProps } from '../../../navigation';
import { MissingAccountScreen } from '../MissingAccountScreen';
import { MapPinFields } from './MapPinFields';
import { useAccountForm } from './useAccountForm';

function AccountForm({ account }: { account?: Account }) {
  const { t } = useTranslation();
  const { form, saveAccount } = useAccountForm(account);
  const { control, setFocus, formState } = form;
  const markets = useRecordOptions('markets', account && [account.marketId]);
  const distributors = useRecordOptions('distributors', account?.distributorIds);
  const owners = useRecordOptions('users', account && [account.ownerUserId]);
  return (
    <Screen
      title={t(account ? 'accounts.form.editTitle' : 'accounts.newAccount')}
      footer={
        <Button
          label={t('accounts.form.save')}
          isLoading={formState.isSubmitting}
          onPress={saveAccount}
          className="flex-1"
        />
      }
    >
      <View className="gap-4">
        <FormTextField
          control={control}
          name="name"
          label={t('accounts.fields.name')}
          autoCapitalize="words"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('address')}
        />
        <FormTextField
          control={control}
          name="address"
          label={t('accounts.fields.address')}
          placeholder={t('accounts.form.addressPlaceholder')}
          icon="map-marker-outline"
          autoCapitalize="words"
          returnKeyType="done"
        />
        <FormSelectField
          control={control}
          name="marketId"
          label={t('accounts.fields.market')}
          options={markets}
        />
        <FormSegmentedField
          control={control}
          name="channel"
          label={t('accounts.fields.channel')}
          options={CHANNELS.map(value => ({ value, label: t(`common.channels.${value}`) }))}
        />
        <FormSegmentedField
          control={control}
          name="tier"
          label={t('accounts.fields.tier')}
          options={TIERS.map(value => ({ value, label: t('common.tier', { tier: value }) }))}
        />
        <FormMultiSelectField
          control={control}
          name="distributorIds"
          label={t('accounts.fields.distributors')}
          placeholder={t('common.optional')}
          options={distributors}
        />
        <FormSelectField
          control={control}
          name="ownerUserId"
          label={t('accounts.fields.owner')}
          placeholder={t('accounts.overview.unassigned')}
          options={owners}
          isClearable
        />
        <FormTextField
          control={control}
          name="licenseNumber"
          label={t('accounts.fields.licenseNumber')}
          placeholder={t('common.optional')}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
        />
      </View>
      <SectionTitle title={t('accounts.form.mapPin')} />
      <MapPinFields form={form} />
    </Screen>
  );
}

export function AccountFormScreen({ route }: ScreenProps<'AccountForm'>) {
  const accountId = route.params?.accountId;
  const account = useRecord('accounts', accountId);
  if (accountId && !account) return <MissingAccountScreen />;
  return <AccountForm key={accountId} account={account} />;
}
