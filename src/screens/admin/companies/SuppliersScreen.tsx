import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../../components';
import { countByIds, searchRows } from '../../../features/admin/listRows';
import { useRecords } from '../../../hooks';
import { useFormatters } from '../../../i18n';
import { useUpdateSupplierMutation, type SupplierRead } from '../../../services/generatedApi';
import { AdminList } from '../components/AdminList';
import { buildActiveTag } from '../components/rowTags';
import { useActivation } from '../useActivation';
import { useSortedRecords } from '../useSortedRecords';
import { SupplierSheet } from './SupplierSheet';

export function SuppliersScreen() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const suppliers = useSortedRecords('suppliers');
  const products = useRecords('products');
  const productCounts = useMemo(
    () => countByIds(products, product => [product.supplierId]),
    [products],
  );
  const [updateSupplier] = useUpdateSupplierMutation();
  const getActivation = useActivation((supplierId, active) =>
    updateSupplier({ supplierId, supplierUpdate: { active } }),
  );
  const [query, setQuery] = useState('');
  const [sheet, setSheet] = useState<{ record?: SupplierRead } | null>(null);

  return (
    <AdminList
      kind="suppliers"
      icon="factory"
      rows={searchRows(suppliers, query, supplier => supplier.name)}
      isEmpty={suppliers.length === 0}
      query={query}
      onQueryChange={setQuery}
      onAdd={() => setSheet({})}
      onEdit={record => setSheet({ record })}
      getActions={supplier => [getActivation(supplier)]}
      renderLeading={({ isCompetitor }) => (
        <IconTile icon="factory" tone={isCompetitor ? 'neutral' : 'gold'} />
      )}
      getTags={({ active, isCompetitor }) => [
        buildActiveTag(active, t),
        isCompetitor && { label: t('admin.suppliers.competitor'), tone: 'warning' },
      ]}
      getSummary={({ id }) => t('admin.productCount', { count: productCounts[id] ?? 0 })}
      columns={[
        {
          title: t('admin.products.title'),
          renderCell: ({ id }) => formatNumber(productCounts[id] ?? 0),
        },
      ]}
    >
      {sheet && <SupplierSheet {...sheet} onClose={() => setSheet(null)} />}
    </AdminList>
  );
}
