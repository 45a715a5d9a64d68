import { useTranslation } from 'react-i18next';

import { Hero, Screen } from '../../../components';
import { useRecord } from '../../../hooks';
import type { ScreenProps } from '../../../navigation';
import { MissingAccountScreen } from '../MissingAccountScreen';
import { AccountFooterActions, AccountHeaderActions } from './AccountActions';
import { AccountTabs, useAccountSummary, type AccountTabsProps } from './AccountTabs';

function AccountDetail({ account, tab, onTabChange }: AccountTabsProps) {
  const { t } = useTranslation();
  const summary = useAccountSummary(account);
  return (
    <Screen
      title={t('accounts.detailTitle')}
      hero={<Hero title={account.name} subtitle={summary} />}
      actions={<AccountHeaderActions account={account} variant="header" />}
      footer={<AccountFooterActions account={account} />}
      width="wide"
      isScrollable={false}
    >
      <AccountTabs account={account} tab={tab} onTabChange={onTabChange} />
    </Screen>
  );
}

export function AccountDetailScreen({ navigation, route }: ScreenProps<'AccountDetail'>) {
  const account = useRecord('accounts', route.params.accountId);
  if (!account) return <MissingAccountScreen />;
  return (
    <AccountDetail
      account={account}
      tab={route.params.tab}
      onTabChange={tab => navigation.setParams({ tab })}
    />
  );
}
