import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ListRow, SearchField, Sheet, Text } from '../../../components';
import { UNKNOWN_BRAND, type FacingLabel } from '../../../features/shelf/types';
import { useRecords, useRecordsById } from '../../../hooks';
import { normalizeSearchText } from '../../../utils/normalizeSearchText';

const MAX_VISIBLE_PRODUCTS = 40;
const MAX_BRAND_LENGTH = 120;

interface ProductPickerProps {
  onSelect: (label: FacingLabel) => void;
  onClose: () => void;
}

/** Offers the catalog's products, a typed brand outside the catalog, and the unknown brand. */
export function ProductPicker({ onSelect, onClose }: ProductPickerProps) {
  const { t } = useTranslation();
  const suppliersById = useRecordsById('suppliers');
  const [query, setQuery] = useState('');
  const typedBrand = query.trim().slice(0, MAX_BRAND_LENGTH);
  const searchText = normalizeSearchText(typedBrand);
  const matches = useRecords('products')
    .filter(
      ({ active, brand, name }) =>
        active && normalizeSearchText(`${brand} ${name}`).includes(searchText),
    )
    .sort((a, b) => (a.name < b.name ? -1 : 1));
  const isCatalogBrand = matches.some(({ brand }) => normalizeSearchText(brand) === searchText);

  return (
    <Sheet
      isOpen
      isScrollable={false}
      title={t('shelf.picker.title')}
      onClose={onClose}
      subheader={
        <SearchField value={query} onChangeText={setQuery} placeholder={t('shelf.picker.search')} />
      }
    >
      <ScrollView contentContainerClassName="px-1 pb-3" keyboardShouldPersistTaps="handled">
        {typedBrand === '' && (
          <ListRow
            icon="help"
            tone="danger"
            title={t('shelf.unknownBrand')}
            subtitle={t('shelf.picker.unknownHint')}
            onPress={() => onSelect({ productId: null, brand: UNKNOWN_BRAND })}
          />
        )}
        {matches.slice(0, MAX_VISIBLE_PRODUCTS).map(({ id, name, brand, supplierId }) => {
          const supplier = suppliersById[supplierId];
          const ownership = supplier?.isCompetitor && t('shelf.result.competitor');
          return (
            <ListRow
              key={id}
              icon="bottle-wine-outline"
              tone={ownership ? 'neutral' : 'primary'}
              title={name}
              subtitle={[supplier?.name, ownership].filter(Boolean).join(' · ')}
              onPress={() => onSelect({ productId: id, brand })}
            />
          );
        })}
        {matches.length > MAX_VISIBLE_PRODUCTS && (
          <Text color="muted" className="px-4 py-2">
            {t('common.form.moreMatches')}
          </Text>
        )}
        {typedBrand !== '' && !isCatalogBrand && (
          <ListRow
            icon="plus"
            tone="gold"
            title={t('shelf.picker.otherBrand', { brand: typedBrand })}
            subtitle={t('shelf.picker.otherBrandHint')}
            onPress={() => onSelect({ productId: null, brand: typedBrand })}
          />
        )}
      </ScrollView>
    </Sheet>
  );
}
