import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  FAB_CLEARANCE,
  SwipeRow,
  useRefreshControl,
  type SwipeAction,
  VirtualList,
  type VirtualListRef,
} from '../../../components';
import type { Account } from '../../../features/accounts/types';
import type { VisitStatusContext } from '../../../features/accounts/visitStatus';
import { useSyncRefresh } from '../../../hooks';
import type { Coordinates } from '../../../platform';
import { AddToPlanSheet } from '../../plan/AddToPlanSheet';
import { useToggleArchived } from '../useToggleArchived';
import { AccountRow } from './AccountRow';

interface AccountListProps {
  accounts: readonly Account[];
  /** When this changes, the list scrolls to its top. */
  searchKey: string;
  statusContext: VisitStatusContext;
  position: Coordinates | null;
  selectedId?: string;
  onOpen: (accountId: string) => void;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 16, paddingBottom: FAB_CLEARANCE },
});
// The default would follow the first visible row to its new index when the order changes.
const KEEP_SCROLL_OFFSET = { disabled: true };

export function AccountList({ accounts, searchKey, selectedId, ...rowProps }: AccountListProps) {
  const { t } = useTranslation();
  const [planningAccountId, setPlanningAccountId] = useState<string | null>(null);
  const toggleArchived = useToggleArchived();
  const refreshControl = useRefreshControl(useSyncRefresh());
  const listRef = useRef<VirtualListRef<Account>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [searchKey]);

  function getSwipeActions(account: Account): SwipeAction[] {
    const toggle = { tone: 'warning', onPress: () => toggleArchived(account) } as const;
    if (account.archived) {
      return [
        { ...toggle, label: t('accounts.actions.restoreShort'), icon: 'archive-arrow-up-outline' },
      ];
    }
    return [
      {
        label: t('plan.add.short'),
        icon: 'calendar-plus',
        onPress: () => setPlanningAccountId(account.id),
      },
      { ...toggle, label: t('accounts.actions.archiveShort'), icon: 'archive-outline' },
    ];
  }

  return (
    <>
      <VirtualList
        ref={listRef}
        data={accounts}
        keyExtractor={account => account.id}
        renderItem={({ item: account }) => (
          <View className="pb-2.5">
            <SwipeRow recycleKey={account.id} actions={getSwipeActions(account)}>
              <AccountRow account={account} isSelected={account.id === selectedId} {...rowProps} />
            </SwipeRow>
          </View>
        )}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
      />
      {planningAccountId && (
        <AddToPlanSheet
          isOpen
          accountId={planningAccountId}
          onClose={() => setPlanningAccountId(null)}
        />
      )}
    </>
  );
}
