import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormSelectField, FormTextField, Text } from '../../../components';
import { marketSchema } from '../../../features/admin/adminSchemas';
import { pickChangedFields } from '../../../features/admin/listRows';
import { formatTimeZone } from '../../../features/admin/timeZones';
import {
  useCreateMarketMutation,
  useListTimeZonesQuery,
  useUpdateMarketMutation,
  type MarketRead,
} from '../../../services/generatedApi';
import { FormSheet } from '../components/FormSheet';
import { NameField } from '../components/NameField';
import type { RecordSheetProps } from '../components/RecordSheetProps';
import { useAdminForm, USER_EDIT } from '../useAdminForm';
import { CitySearch, type City } from './CitySearch';

export function MarketSheet({ record: market, onClose }: RecordSheetProps<MarketRead>) {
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
    setValue('name', getValues('name') || city.name, USER_EDIT);
    setValue('timeZone', city.timeZone, USER_EDIT);
    setValue('centerLat', String(city.lat), USER_EDIT);
    setValue('centerLng', String(city.lng), USER_EDIT);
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
      <CitySearch onSelect={applyCity} />
      <NameField control={control} />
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
