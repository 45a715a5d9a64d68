import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormSelectField, FormTextField, Text } from '../../../components';
import { marketSchema } from '../../../features/admin/adminSchemas';
import { pickChangedFields } from '../../../features/admin/listRows';
import {
  useCreateMarketMutation,
  useListTimeZonesQuery,
  useUpdateMarketMutation,
  type MarketRead,
} from '../../../services/generatedApi';
import { FormSheet } from '../components/FormSheet';
import { useAdminForm } from '../useAdminForm';
import { CitySearch, type City } from './CitySearch';

/** Formats `America/New_York` as `New York, America`. */
export function formatTimeZone(timeZone: string): string {
  return timeZone.replace(/_/g, ' ').split('/').reverse().join(', ');
}

export function MarketSheet({ market, onClose }: { market?: MarketRead; onClose(): void }) {
  const { t } = useTranslation();
  const [createMarket] = useCreateMarketMutation();
  const [updateMarket] = useUpdateMarketMutation();
  const { data: timeZones = [] } = useListTimeZonesQuery();
  const { control, status, getValues, setValue, watch } = useAdminForm({
    schema: marketSchema,
    defaultValues: {
      name: market?.name ?? '',
      timeZone: market?.timeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone,
      centerLat: String(market?.centerLat ?? ''),
      centerLng: String(market?.centerLng ?? ''),
    },
    save: values =>
      market
        ? updateMarket({ marketId: market.id, marketUpdate: pickChangedFields(values, market) })
        : createMarket({ marketCreate: values }),
    successMessage: t('admin.markets.saved'),
    onSaved: onClose,
  });

  const applyCity = (city: City) => {
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('name', getValues('name') || city.name, options);
    setValue('timeZone', city.timeZone, options);
    setValue('centerLat', String(city.lat), options);
    setValue('centerLng', String(city.lng), options);
  };
  const timeZoneOptions = [...new Set([watch('timeZone'), ...timeZones])].map(value => ({
    value,
    label: formatTimeZone(value),
  }));

  return (
    <FormSheet
      title={t(market ? 'admin.markets.edit' : 'admin.markets.add')}
      status={status}
      onClose={onClose}
    >
      <FormTextField control={control} name="name" label={t('admin.name')} autoCapitalize="words" />
      <CitySearch onSelect={applyCity} />
      <FormSelectField
        control={control}
        name="timeZone"
        label={t('admin.markets.timeZone')}
        options={timeZoneOptions}
      />
      <View className="flex-row gap-3">
        {(['centerLat', 'centerLng'] as const).map(name => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`admin.markets.${name}`)}
            // The decimal pad of iOS has no minus sign.
            keyboardType="numbers-and-punctuation"
            className="flex-1"
          />
        ))}
      </View>
      <Text variant="secondary" className="-mt-2">
        {t('admin.markets.centerHint')}
      </Text>
    </FormSheet>
  );
}
