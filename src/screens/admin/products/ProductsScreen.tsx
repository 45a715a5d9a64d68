import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Chip,
  ChipRow,
  IconButton,
  IconTile,
  SelectChip,
  toggleValue,
  type IconName,
} from '../../../components';
import { searchRows } from '../../../features/admin/listRows';
import { listCategoryOptions } from '../../../features/catalog/categories';
import { useAndroidBack, useRecordsById } from '../../../hooks';
import { useFormatters } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import {
  useUpdateProductMutation,
  type Category,
  type ProductRead,
} from '../../../services/generatedApi';
import { OtherBrandsSheet } from '../../shelf/references/OtherBrandsSheet';
import { PackShotsSheet } from '../../shelf/references/PackShotsSheet';
import { AdminList } from '../components/AdminList';
import { buildActiveTag } from '../components/rowTags';
import { useActivation } from '../useActivation';
import { useSortedRecords } from '../useSortedRecords';
import { BrandSheet } from './BrandSheet';
import { ProductSheet } from './ProductSheet';

const CATEGORY_ICONS: Record<Category, IconName> = {
  spirits: 'liquor',
  wine: 'bottle-wine-outline',
  beer: 'beer-outline',
  rtd: 'glass-cocktail',
  non_alc: 'cup-outline',
};

export function ProductsScreen() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useAppNavigation();
  const products = useSortedRecords('products');
  const suppliers = useSortedRecords('suppliers');
  const suppliersById = useRecordsById('suppliers');
  const [updateProduct] = useUpdateProductMutation();
  const getActivation = useActivation((productId, active) =>
    updateProduct({ productId, productUpdate: { active } }),
  );
  const [query, setQuery] = useState('');
  const [supplierId, setSupplierId] = useState<string | null>(null);
  const [category, setCategory] = useState<Category | null>(null);
  const [sheet, setSheet] = useState<{ record?: ProductRead } | null>(null);
  /** Null outside the selection mode of the bulk brand edit. */
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const [isBrandSheetOpen, setIsBrandSheetOpen] = useState(false);
  const [packShotProduct, setPackShotProduct] = useState<ProductRead | null>(null);
  const [isOtherBrandsOpen, setIsOtherBrandsOpen] = useState(false);

  useAndroidBack(selectedIds ? () => setSelectedIds(null) : undefined);

  const rows = useMemo(
    () =>
      searchRows(products, query, row => `${row.name} ${row.brand} ${row.itemCode ?? ''}`)
        .filter(row => supplierId === null || row.supplierId === supplierId)
        .filter(row => category === null || row.category === category),
    [products, query, supplierId, category],
  );
  const getSupplierName = (product: ProductRead) => suppliersById[product.supplierId]?.name ?? '';
  const formatPack = ({ unitsPerCase, sizeMl }: ProductRead) =>
    t('admin.products.pack', { units: unitsPerCase, size: formatNumber(sizeMl) });

  const renderCheckbox = ({ id, name }: ProductRead, ids: string[]) => (
    <IconButton
      icon={ids.includes(id) ? 'checkbox-marked' : 'checkbox-blank-outline'}
      tone={ids.includes(id) ? 'primary' : 'neutral'}
      accessibilityLabel={t(`admin.products.${ids.includes(id) ? 'deselect' : 'select'}`, { name })}
      onPress={() => setSelectedIds(toggleValue(ids, id))}
    />
  );

  return (
    <AdminList
      kind="products"
      icon="bottle-wine-outline"
      rows={rows}
      isEmpty={products.length === 0}
      query={query}
      onQueryChange={setQuery}
      onAdd={() => setSheet({})}
      emptyAlternative={{
        label: t('imports.kinds.products.action'),
        onPress: () => navigation.navigate('Imports', { kind: 'products' }),
      }}
      onEdit={record => setSheet({ record })}
      onSelect={selectedIds ? ({ id }) => setSelectedIds(toggleValue(selectedIds, id)) : undefined}
      getActions={product => [
        {
          label: t('shelf.references.title'),
          icon: 'image-multiple-outline',
          onPress: () => setPackShotProduct(product),
        },
        getActivation(product),
      ]}
      renderLeading={product =>
        selectedIds ? (
          renderCheckbox(product, selectedIds)
        ) : (
          <IconTile icon={CATEGORY_ICONS[product.category]} />
        )
      }
      getTags={({ active }) => [buildActiveTag(active, t)]}
      getCaption={product => [formatPack(product), product.itemCode].filter(Boolean).join(' · ')}
      getSummary={product => `${product.brand} · ${getSupplierName(product)}`}
      columns={[
        { title: t('admin.products.brand'), flex: 1.4, renderCell: product => product.brand },
        { title: t('admin.products.supplier'), flex: 1.6, renderCell: getSupplierName },
        {
          title: t('admin.products.category'),
          renderCell: product => t(`common.categories.${product.category}`),
        },
      ]}
      headerActions={
        products.length > 0 && (
          <Button
            variant="header"
            label={t(selectedIds ? 'common.actions.cancel' : 'admin.products.editBrands')}
            onPress={() => setSelectedIds(selectedIds ? null : [])}
          />
        )
      }
      filters={
        <ChipRow>
          <SelectChip
            label={t('admin.products.supplier')}
            emptyLabel={t('admin.products.allSuppliers')}
            options={suppliers.map(({ id, name }) => ({ value: id, label: name }))}
            value={supplierId}
            onChange={setSupplierId}
          />
          <SelectChip
            label={t('admin.products.category')}
            emptyLabel={t('admin.products.allCategories')}
            options={listCategoryOptions(t)}
            value={category}
            onChange={setCategory}
          />
          <Chip
            icon="image-search-outline"
            label={t('shelf.references.otherBrands')}
            onPress={() => setIsOtherBrandsOpen(true)}
          />
        </ChipRow>
      }
      footer={
        selectedIds && (
          <>
            <Button
              variant="secondary"
              label={t('admin.products.selectAll', { count: rows.length })}
              onPress={() => setSelectedIds(rows.map(({ id }) => id))}
            />
            <Button
              label={t('admin.products.setBrand', { count: selectedIds.length })}
              isDisabled={selectedIds.length === 0}
              onPress={() => setIsBrandSheetOpen(true)}
              className="flex-1"
            />
          </>
        )
      }
    >
      {sheet && <ProductSheet {...sheet} onClose={() => setSheet(null)} />}
      {packShotProduct && (
        <PackShotsSheet product={packShotProduct} onClose={() => setPackShotProduct(null)} />
      )}
      {isOtherBrandsOpen && <OtherBrandsSheet onClose={() => setIsOtherBrandsOpen(false)} />}
      {selectedIds && isBrandSheetOpen && (
        <BrandSheet
          productIds={selectedIds}
          onClose={() => setIsBrandSheetOpen(false)}
          onSaved={() => {
            setIsBrandSheetOpen(false);
            setSelectedIds(null);
          }}
        />
      )}
    </AdminList>
  );
}
