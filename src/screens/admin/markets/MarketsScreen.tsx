import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../../components';
import { countByIds, searchRows } from '../../../features/admin/listRows';
import { useRecords } from '../../../hooks';
import { useFormatters } from '../../../i18n';
import { useUpdateMarketMutation, type MarketRead } from '../../../services/generatedApi';
import { ActiveTag } from '../components/ActiveTag';
import { AdminList } from '../components/AdminList';
import { useAccountCounts } from '../useAccountCounts';
import { useActivation } from '../useActivation';
import { useSortedRecords } from '../useSortedRecords';
import { formatTimeZone, MarketSheet } from './MarketSheet';

export function MarketsScreen() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const markets = useSortedRecords('markets');
  const accountCounts = useAccountCounts();
  const userCounts = countByIds(useRecords('users'), user =>
    user.status === 'suspended' ? [] : user.marketIds,
  );
  const [updateMarket] = useUpdateMarketMutation();
  const getActivation = useActivation((marketId, active) =>
    updateMarket({ marketId, marketUpdate: { active } }),
  );
  const [query, setQuery] = useState('');
  const [sheet, setSheet] = useState<{ market?: MarketRead } | null>(null);

  return (
    <AdminList
      kind="markets"
      icon="map-outline"
      rows={searchRows(markets, query, market => market.name)}
      isEmpty={markets.length === 0}
      query={query}
      onQueryChange={setQuery}
      onAdd={() => setSheet({})}
      onEdit={market => setSheet({ market })}
      getActions={market => [getActivation(market)]}
      renderLeading={() => <IconTile icon="map-outline" />}
      renderTags={market => <ActiveTag isActive={market.active} />}
      getCaption={market => formatTimeZone(market.timeZone)}
      getSummary={({ id }) =>
        `${t('admin.accountCount', { count: accountCounts[id] ?? 0 })} · ${t('admin.userCount', { count: userCounts[id] ?? 0 })}`
      }
      columns={[
        {
          title: t('admin.accounts'),
          renderCell: ({ id }) => formatNumber(accountCounts[id] ?? 0),
        },
        {
          title: t('admin.users.title'),
          renderCell: ({ id }) => formatNumber(userCounts[id] ?? 0),
        },
      ]}
    >
      {sheet && <MarketSheet {...sheet} onClose={() => setSheet(null)} />}
    </AdminList>
  );
}
