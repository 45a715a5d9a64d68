import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Chip, ChipRow, type MenuAction } from '../../../components';
import { searchRows } from '../../../features/admin/listRows';
import { useRecords, useRecordsById } from '../../../hooks';
import { capitalizeFirst, useFormatters } from '../../../i18n';
import { hasAccess } from '../../../navigation';
import {
  useTransferAccountsMutation,
  type UserRead,
  type UserStatus,
} from '../../../services/generatedApi';
import type { Tone } from '../../../theme';
import { AdminList } from '../components/AdminList';
import { NewOwnerSheet } from '../components/NewOwnerSheet';
import { useAccountCounts } from '../useAccountCounts';
import { useSortedRecords } from '../useSortedRecords';
import { UserSheet } from './UserSheet';
import { useUserActions } from './useUserActions';

const STATUSES: UserStatus[] = ['active', 'invited', 'suspended'];
const STATUS_TONES: Record<UserStatus, Tone> = {
  active: 'success',
  invited: 'warning',
  suspended: 'danger',
};

export function UsersScreen() {
  const { t } = useTranslation();
  const { formatNumber, formatRelativeDay } = useFormatters();
  const users = useSortedRecords('users');
  const marketsById = useRecordsById('markets');
  const accounts = useRecords('accounts');
  const [transferAccounts] = useTransferAccountsMutation();
  const accountCounts = useAccountCounts();
  const getStatusActions = useUserActions();
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<UserStatus | null>(null);
  const [sheet, setSheet] = useState<{ record?: UserRead } | null>(null);
  const [transferUser, setTransferUser] = useState<UserRead | null>(null);

  const filterByStatus = (value: UserStatus | null) =>
    users.filter(user => value === null || user.status === value);
  const formatRole = (user: UserRead) => t(`common.roles.${user.role}`);
  const formatMarkets = (user: UserRead) =>
    hasAccess(user, 'managers')
      ? t('common.allMarkets')
      : user.marketIds.map(id => marketsById[id]?.name).join(', ') || t('admin.users.noMarkets');
  const getActions = (user: UserRead): MenuAction[] => {
    const reassign: MenuAction = {
      label: t('admin.users.reassign'),
      icon: 'account-switch-outline',
      onPress: () => setTransferUser(user),
    };
    return [...(accountCounts[user.id] ? [reassign] : []), ...getStatusActions(user)];
  };

  return (
    <AdminList
      kind="users"
      icon="account-group-outline"
      rows={searchRows(filterByStatus(status), query, user => `${user.name} ${user.email}`)}
      isEmpty={users.length === 0}
      query={query}
      onQueryChange={setQuery}
      onAdd={() => setSheet({})}
      onEdit={record => setSheet({ record })}
      getActions={getActions}
      renderLeading={user => (
        <Avatar name={user.name} tone={user.status === 'active' ? 'primary' : 'neutral'} />
      )}
      getTags={user => [
        {
          label: t(`admin.users.statuses.${user.status}`),
          tone: STATUS_TONES[user.status],
          isDefault: user.status === 'active',
        },
        user.isAdmin && {
          label: t('admin.users.admin'),
          tone: 'primary',
          icon: 'shield-account-outline',
        },
      ]}
      getCaption={user => user.email}
      getSummary={user => `${formatRole(user)} · ${formatMarkets(user)}`}
      columns={[
        { title: t('admin.users.role'), renderCell: formatRole },
        { title: t('admin.markets.title'), flex: 1.3, renderCell: formatMarkets },
        {
          title: t('admin.accounts'),
          flex: 0.9,
          renderCell: ({ id }) => formatNumber(accountCounts[id] ?? 0),
        },
        {
          title: t('admin.users.lastActive'),
          renderCell: ({ lastActiveAt }) =>
            lastActiveAt
              ? capitalizeFirst(formatRelativeDay(lastActiveAt))
              : t('admin.users.never'),
        },
      ]}
      filters={
        <ChipRow>
          {[null, ...STATUSES].map(value => (
            <Chip
              key={value}
              label={value ? t(`admin.users.statuses.${value}`) : t('common.all')}
              count={filterByStatus(value).length}
              isSelected={status === value}
              onPress={() => setStatus(value)}
            />
          ))}
        </ChipRow>
      }
    >
      {sheet && <UserSheet {...sheet} onClose={() => setSheet(null)} />}
      {transferUser && (
        <NewOwnerSheet
          title={t('admin.users.reassignTitle', { name: transferUser.name })}
          accounts={accounts.filter(account => account.ownerUserId === transferUser.id)}
          save={accountTransfer => transferAccounts({ userId: transferUser.id, accountTransfer })}
          onClose={() => setTransferUser(null)}
        />
      )}
    </AdminList>
  );
}
