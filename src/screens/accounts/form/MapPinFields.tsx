import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Button, Card, FormTextField, Text, useToast } from '../../../components';
import type {
  AccountFormInput,
  AccountFormValues,
} from '../../../features/accounts/accountSchemas';
import { requestFix } from '../../../features/visits/visits';
import { useAction } from '../../../hooks';
import { usePlatform } from '../../../platform';

const COORDINATE_DECIMALS = 6;
// The decimal pad of iOS has no minus sign.
const KEYBOARD_TYPE = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
} as const);

export function MapPinFields({
  form,
}: {
  form: UseFormReturn<AccountFormInput, unknown, AccountFormValues>;
}) {
  const { t } = useTranslation();
  const { location } = usePlatform();
  const showToast = useToast();
  const { runAction, isRunning } = useAction();

  async function fillPosition() {
    const position = await requestFix(location);
    if (!position) {
      showToast({ tone: 'warning', message: t('map.noPosition') });
      return;
    }
    form.setValue('lat', position.lat.toFixed(COORDINATE_DECIMALS), { shouldDirty: true });
    form.setValue('lng', position.lng.toFixed(COORDINATE_DECIMALS), { shouldDirty: true });
    form.clearErrors(['lat', 'lng']);
  }

  return (
    <Card>
      <Text variant="secondary">{t('accounts.form.mapPinHint')}</Text>
      <View className="flex-row gap-3">
        <FormTextField
          control={form.control}
          name="lat"
          label={t('accounts.fields.latitude')}
          keyboardType={KEYBOARD_TYPE}
          className="flex-1"
        />
        <FormTextField
          control={form.control}
          name="lng"
          label={t('accounts.fields.longitude')}
          keyboardType={KEYBOARD_TYPE}
          className="flex-1"
        />
      </View>
      <Button
        variant="secondary"
        size="medium"
        icon="crosshairs-gps"
        label={t('accounts.form.useMyPosition')}
        isLoading={isRunning}
        onPress={() => runAction(fillPosition)}
      />
    </Card>
  );
}
