import { useTranslation } from 'react-i18next';

import { EmptyState, ListRow, RowGroup, Tag } from '../../../components';
import { useRecord } from '../../../hooks';
import { useAppNavigation } from '../../../navigation';
import type { AccountProgress } from '../../../services/generatedApi';
import { ExecutionRow } from '../components/ExecutionRow';

function AccountProgressRow({ account }: { account: AccountProgress }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const owner = useRecord('users', account.ownerUserId);
  const openAccount = () =>
    navigation.navigate('AccountDetail', { accountId: account.id, tab: 'objectives' });
  if (account.execution) {
    return (
      <ExecutionRow title={account.name} execution={account.execution} onPress={openAccount} />
    );
  }
  return (
    <ListRow
      icon="store-outline"
      tone="neutral"
      title={account.name}
      subtitle={owner?.name ?? t('objectives.review.unassigned')}
      trailing={<Tag tone="warning" label={t('objectives.status.open')} />}
      onPress={openAccount}
    />
  );
}

export function AccountProgressRows({ accounts }: { accounts: AccountProgress[] }) {
  const { t } = useTranslation();
  if (accounts.length === 0) {
    return <EmptyState isCompact icon="store-outline" title={t('objectives.review.noAccounts')} />;
  }
  return (
    <RowGroup>
      {accounts.map(account => (
        <AccountProgressRow key={account.id} account={account} />
      ))}
    </RowGroup>
  );
}
