import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, type MenuAction } from '../../../components';
import { countByIds, searchRows } from '../../../features/admin/listRows';
import { getTimeZoneCity } from '../../../features/admin/timeZones';
import { useRecords } from '../../../hooks';
import { useFormatters } from '../../../i18n';
import {
  useAssignAccountsMutation,
  useUpdateMarketMutation,
  type MarketRead,
} from '../../../services/generatedApi';
import { AdminList } from '../components/AdminList';
import { buildActiveTag } from '../components/rowTags';
import { NewOwnerSheet } from '../components/NewOwnerSheet';
import { useAccountCounts } from '../useAccountCounts';
import { useActivation } from '../useActivation';
import { useSortedRecords } from '../useSortedRecords';
import { MarketSheet } from './MarketSheet';

export function MarketsScreen() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const markets = useSortedRecords('markets');
  const accounts = useRecords('accounts');
  const accountCounts = useAccountCounts();
  const userCounts = countByIds(useRecords('users'), user =>
    user.status === 'suspended' ? [] : user.marketIds,
  );
  const unownedAccounts = useMemo(
    () => accounts.filter(account => !account.ownerUserId && !account.archived),
    [accounts],
  );
  const unownedCounts = useMemo(
    () => countByIds(unownedAccounts, account => [account.marketId]),
    [unownedAccounts],
  );
  const [updateMarket] = useUpdateMarketMutation();
  const [assignAccounts] = useAssignAccountsMutation();
  const getActivation = useActivation((marketId, active) =>
    updateMarket({ marketId, marketUpdate: { active } }),
  );
  const [query, setQuery] = useState('');
  const [sheet, setSheet] = useState<{ record?: MarketRead } | null>(null);
  const [assignedMarket, setAssignedMarket] = useState<MarketRead | null>(null);

  const getActions = (market: MarketRead): MenuAction[] => {
    const assign: MenuAction = {
      label: t('admin.owners.assign'),
      description: t('admin.markets.assignHint'),
      icon: 'account-switch-outline',
      onPress: () => setAssignedMarket(market),
    };
    return [...(unownedCounts[market.id] ? [assign] : []), getActivation(market)];
  };

  return (
    <AdminList
      kind="markets"
      icon="map-outline"
      rows={searchRows(markets, query, market => market.name)}
      isEmpty={markets.length === 0}
      query={query}
      onQueryChange={setQuery}
      onAdd={() => setSheet({})}
      onEdit={record => setSheet({ record })}
      getActions={getActions}
      renderLeading={() => <IconTile icon="map-outline" />}
      getTags={({ id, active }) => [
        buildActiveTag(active, t),
        unownedCounts[id] !== undefined && {
          label: t('admin.markets.unownedCount', { count: unownedCounts[id] }),
          tone: 'warning',
        },
      ]}
      getCaption={({ timeZone }) =>
        t('admin.markets.cityTime', { city: getTimeZoneCity(timeZone) })
      }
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
      {assignedMarket && (
        <NewOwnerSheet
          title={t('admin.markets.assignTitle', { name: assignedMarket.name })}
          accounts={unownedAccounts.filter(account => account.marketId === assignedMarket.id)}
          save={accountTransfer => assignAccounts({ marketId: assignedMarket.id, accountTransfer })}
          onClose={() => setAssignedMarket(null)}
        />
      )}
    </AdminList>
  );
}
