import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../../components';
import { searchRows } from '../../../features/admin/listRows';
import { useFormatters } from '../../../i18n';
import { useUpdateDistributorMutation, type DistributorRead } from '../../../services/generatedApi';
import { AdminList } from '../components/AdminList';
import { buildActiveTag } from '../components/rowTags';
import { useAccountCounts } from '../useAccountCounts';
import { useActivation } from '../useActivation';
import { useSortedRecords } from '../useSortedRecords';
import { DistributorSheet } from './DistributorSheet';

export function DistributorsScreen() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const distributors = useSortedRecords('distributors');
  const accountCounts = useAccountCounts();
  const [updateDistributor] = useUpdateDistributorMutation();
  const getActivation = useActivation((distributorId, active) =>
    updateDistributor({ distributorId, companyUpdate: { active } }),
  );
  const [query, setQuery] = useState('');
  const [sheet, setSheet] = useState<{ record?: DistributorRead } | null>(null);

  return (
    <AdminList
      kind="distributors"
      icon="truck-outline"
      rows={searchRows(distributors, query, distributor => distributor.name)}
      isEmpty={distributors.length === 0}
      query={query}
      onQueryChange={setQuery}
      onAdd={() => setSheet({})}
      onEdit={record => setSheet({ record })}
      getActions={distributor => [getActivation(distributor)]}
      renderLeading={() => <IconTile icon="truck-outline" tone="gold" />}
      getTags={({ active }) => [buildActiveTag(active, t)]}
      getSummary={({ id }) => t('admin.accountCount', { count: accountCounts[id] ?? 0 })}
      columns={[
        {
          title: t('admin.accounts'),
          renderCell: ({ id }) => formatNumber(accountCounts[id] ?? 0),
        },
      ]}
    >
      {sheet && <DistributorSheet {...sheet} onClose={() => setSheet(null)} />}
    </AdminList>
  );
}
