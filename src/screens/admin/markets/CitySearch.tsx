import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, RowGroup, TextField } from '../../../components';
import { useErrorMessage } from '../../../hooks';
import { useSearchCitiesQuery, type SearchCitiesApiResponse } from '../../../services/generatedApi';

export type City = SearchCitiesApiResponse['items'][number];

const MIN_QUERY_LENGTH = 2;
const MAX_RESULT_COUNT = 4;

function formatRegion({ region, country }: City): string {
  // Outside a few countries, GeoNames identifies a region by a number.
  return /^\D+$/.test(region) ? `${region}, ${country}` : country;
}

export function CitySearch({ onSelect }: { onSelect(city: City): void }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [text, setText] = useState('');
  const [hasSelection, setHasSelection] = useState(false);
  const query = text.trim();
  const isSearching = !hasSelection && query.length >= MIN_QUERY_LENGTH;
  const { data, error } = useSearchCitiesQuery(isSearching ? { query } : skipToken);
  const cities = isSearching ? data?.items.slice(0, MAX_RESULT_COUNT) : undefined;

  return (
    <View className="gap-2">
      <TextField
        label={t('admin.markets.city')}
        icon="magnify"
        hint={t(cities?.length === 0 ? 'admin.markets.noCity' : 'admin.markets.cityHint')}
        error={error && getErrorMessage(error)}
        autoCorrect={false}
        maxLength={100}
        value={text}
        onChangeText={value => {
          setText(value);
          setHasSelection(false);
        }}
      />
      {!!cities?.length && (
        <RowGroup>
          {cities.map(city => (
            <ListRow
              key={`${city.lat},${city.lng}`}
              icon="city-variant-outline"
              title={city.name}
              subtitle={formatRegion(city)}
              onPress={() => {
                setText(`${city.name}, ${formatRegion(city)}`);
                setHasSelection(true);
                onSelect(city);
              }}
            />
          ))}
        </RowGroup>
      )}
    </View>
  );
}
