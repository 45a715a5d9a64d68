import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components';
import { useRecord } from '../../../hooks';
import { AccountPane } from './AccountPane';

/** The area beside a list: the selected account, or a prompt to select one. */
export function SelectedAccount({ accountId }: { accountId?: string }) {
  const { t } = useTranslation();
  const account = useRecord('accounts', accountId);
  if (account) return <AccountPane key={account.id} account={account} />;
  return (
    <EmptyState
      icon="store-outline"
      title={t('accounts.empty.selectTitle')}
      message={t('accounts.empty.selectMessage')}
    />
  );
}
