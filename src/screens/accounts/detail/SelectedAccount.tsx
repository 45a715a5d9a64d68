import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components';
import { useRecord } from '../../../hooks';
import { AccountPane } from './AccountPane';
import type { AccountTab } from './AccountTabs';

/** The area beside a list: the selected account, or a prompt to select one. It keeps its tab. */
export function SelectedAccount({ accountId }: { accountId?: string }) {
  const { t } = useTranslation();
  const account = useRecord('accounts', accountId);
  const [tab, setTab] = useState<AccountTab>('overview');
  if (account) {
    return <AccountPane key={account.id} account={account} tab={tab} onTabChange={setTab} />;
  }
  return (
    <EmptyState
      icon="store-outline"
      title={t('accounts.empty.selectTitle')}
      message={t('accounts.empty.selectMessage')}
    />
  );
}
