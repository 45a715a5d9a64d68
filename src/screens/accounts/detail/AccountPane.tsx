import { View } from 'react-native';

import { ActionBar, Text } from '../../../components';
import { AccountFooterActions, AccountHeaderActions } from './AccountActions';
import { AccountTabs, useAccountSummary, type AccountTabsProps } from './AccountTabs';

/** An account's detail for the area beside a list. Give it the account's id as its `key`. */
export function AccountPane({ account, tab, onTabChange }: AccountTabsProps) {
  const summary = useAccountSummary(account);
  return (
    <View className="flex-1">
      <View className="flex-row items-center bg-card pb-1 pl-6 pr-3 pt-4">
        <View className="flex-1">
          <Text role="heading" variant="title" numberOfLines={2}>
            {account.name}
          </Text>
          <Text variant="secondary">{summary}</Text>
        </View>
        <AccountHeaderActions account={account} variant="plain" />
      </View>
      <AccountTabs account={account} tab={tab} onTabChange={onTabChange} />
      <ActionBar width="wide">
        <AccountFooterActions account={account} />
      </ActionBar>
    </View>
  );
}
