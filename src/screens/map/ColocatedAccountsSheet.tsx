import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sheet } from '../../components';
import type { Account } from '../../features/accounts/types';
import { AccountRow, type AccountRowProps } from '../accounts/list/AccountRow';

interface ColocatedAccountsSheetProps extends Omit<AccountRowProps, 'account' | 'isSelected'> {
  /** The sheet is open while this has any account. */
  accounts: Account[];
  onClose: () => void;
}

export function ColocatedAccountsSheet({
  accounts,
  onOpen,
  onClose,
  ...rowProps
}: ColocatedAccountsSheetProps) {
  const { t } = useTranslation();

  function openAccount(accountId: string) {
    onClose();
    onOpen(accountId);
  }

  return (
    <Sheet
      isOpen={accounts.length > 0}
      onClose={onClose}
      title={t('map.sharedPinTitle')}
      subtitle={t('accounts.count', { count: accounts.length })}
      isScrollable={false}
    >
      <FlashList
        data={accounts}
        keyExtractor={account => account.id}
        renderItem={({ item }) => (
          <View className="px-5 py-1.5">
            <AccountRow {...rowProps} account={item} onOpen={openAccount} />
          </View>
        )}
      />
    </Sheet>
  );
}
