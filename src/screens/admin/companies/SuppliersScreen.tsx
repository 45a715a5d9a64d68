import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, Tag } from '../../../components';
import { countByIds, pickChangedFields, searchRows } from '../../../features/admin/listRows';
import { useRecords } from '../../../hooks';
import { useFormatters } from '../../../i18n';
import {
  useCreateSupplierMutation,
  useUpdateSupplierMutation,
  type SupplierRead,
} from '../../../services/generatedApi';
import { ActiveTag } from '../components/ActiveTag';
import { AdminList } from '../components/AdminList';
import { useActivation } from '../useActivation';
import { useSortedRecords } from '../useSortedRecords';
import { CompanySheet, type CompanyValues } from './CompanySheet';

export function SuppliersScreen() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const suppliers = useSortedRecords('suppliers');
  const products = useRecords('products');
  const productCounts = useMemo(
    () => countByIds(products, product => [product.supplierId]),
    [products],
  );
  const [createSupplier] = useCreateSupplierMutation();
  const [updateSupplier] = useUpdateSupplierMutation();
  const getActivation = useActivation((supplierId, active) =>
    updateSupplier({ supplierId, supplierUpdate: { active } }),
  );
  const [query, setQuery] = useState('');
  const [sheet, setSheet] = useState<{ company?: SupplierRead } | null>(null);

  const save = (values: CompanyValues) =>
    sheet?.company
      ? updateSupplier({
          supplierId: sheet.company.id,
          supplierUpdate: pickChangedFields(values, sheet.company),
        })
      : createSupplier({ supplierCreate: values });

  return (
    <AdminList
      kind="suppliers"
      icon="factory"
      rows={searchRows(suppliers, query, supplier => supplier.name)}
      isEmpty={suppliers.length === 0}
      query={query}
      onQueryChange={setQuery}
      onAdd={() => setSheet({})}
      onEdit={company => setSheet({ company })}
      getActions={supplier => [getActivation(supplier)]}
      renderLeading={({ isCompetitor }) => (
        <IconTile icon="factory" tone={isCompetitor ? 'neutral' : 'gold'} />
      )}
      renderTags={({ active, isCompetitor }) => (
        <>
          <ActiveTag isActive={active} />
          {isCompetitor && <Tag tone="warning" label={t('admin.suppliers.competitor')} />}
        </>
      )}
      getSummary={({ id }) => t('admin.productCount', { count: productCounts[id] ?? 0 })}
      columns={[
        {
          title: t('admin.products.title'),
          renderCell: ({ id }) => formatNumber(productCounts[id] ?? 0),
        },
      ]}
    >
      {sheet && (
        <CompanySheet {...sheet} kind="suppliers" save={save} onClose={() => setSheet(null)} />
      )}
    </AdminList>
  );
}
