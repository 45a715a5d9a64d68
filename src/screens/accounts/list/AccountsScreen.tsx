import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import {
  createLazyComponent,
  ErrorState,
  Fab,
  joinClasses,
  Notice,
  Screen,
  ScreenBody,
  SearchField,
  SegmentedControl,
  Skeleton,
  Text,
} from '../../../components';
import { EMPTY_FILTERS } from '../../../features/accounts/accountFilters';
import { filtersChanged } from '../../../features/accounts/accountListSlice';
import { useAppDispatch, usePosition, useSyncRefresh } from '../../../hooks';
import type { ScreenProps } from '../../../navigation';
import { usePlatform } from '../../../platform';
import { SPLIT_BREAKPOINT } from '../../../theme';
import { SelectedAccount } from '../detail/SelectedAccount';
import { AccountList } from './AccountList';
import { AccountsEmptyState } from './AccountsEmptyState';
import { FilterChips } from './FilterChips';
import { SortButton } from './SortButton';
import { useAccountSearch } from './useAccountSearch';

const AccountMap = createLazyComponent(
  async () => (await import('../../map/AccountMap')).AccountMap,
  onRetry => (onRetry ? <ErrorState onRetry={onRetry} /> : <Skeleton className="flex-1" />),
);

export function AccountsScreen({ navigation, route }: ScreenProps<'Accounts'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { MapView } = usePlatform();
  const refreshRecords = useSyncRefresh();
  const canSplit = useWindowDimensions().width >= SPLIT_BREAKPOINT;
  const [query, setQuery] = useState('');
  const [hasMapFailed, setHasMapFailed] = useState(false);
  const positionState = usePosition();
  const { accounts, filters, sort, statusContext, hasAnyAccount } = useAccountSearch(
    query,
    positionState.position,
  );

  const view = route.params?.view ?? 'list';
  const selectedId = route.params?.accountId;
  const isMapShown = view === 'map' && MapView !== null && !hasMapFailed;
  const hasRows = !isMapShown && accounts.length > 0;
  const hasPane = canSplit && (hasRows || !!selectedId);
  // A new search starts at the top of the list and frames its own results on the map.
  const searchKey = JSON.stringify([query, filters, sort]);

  const openAccount = useCallback(
    (accountId: string) =>
      canSplit
        ? navigation.setParams({ accountId })
        : navigation.navigate('AccountDetail', { accountId }),
    [canSplit, navigation],
  );

  function changeView(nextView: 'list' | 'map') {
    setHasMapFailed(false);
    navigation.setParams({ view: nextView === 'map' ? 'map' : undefined, accountId: undefined });
  }

  function resetSearch() {
    setQuery('');
    dispatch(filtersChanged(EMPTY_FILTERS));
  }

  const emptyState = (
    <ScreenBody onRefresh={refreshRecords}>
      <AccountsEmptyState hasAnyAccount={hasAnyAccount} onReset={resetSearch} />
    </ScreenBody>
  );
  if (!hasAnyAccount) {
    return (
      <Screen title={t('accounts.title')} isScrollable={false}>
        {emptyState}
      </Screen>
    );
  }

  const list = (
    <>
      {view === 'map' && (
        <View className="px-4 pt-3">
          <Notice tone="warning" icon="map-marker-off-outline" message={t('map.unavailable')} />
        </View>
      )}
      <View className="flex-row items-center justify-between gap-3 px-4">
        <Text variant="secondary" aria-live="polite">
          {t('accounts.count', { count: accounts.length })}
        </Text>
        <SortButton sort={sort} positionState={positionState} />
      </View>
      {accounts.length === 0 ? (
        emptyState
      ) : (
        <AccountList
          accounts={accounts}
          searchKey={searchKey}
          statusContext={statusContext}
          position={positionState.position}
          selectedId={hasPane ? selectedId : undefined}
          onOpen={openAccount}
        />
      )}
      <Fab
        accessibilityLabel={t('accounts.newAccount')}
        onPress={() => navigation.navigate('AccountForm')}
      />
    </>
  );

  return (
    <Screen title={t('accounts.title')} isScrollable={false}>
      <View
        className={joinClasses(
          'gap-2.5 px-4 pt-4',
          canSplit && 'flex-row items-center gap-x-8',
          (canSplit || isMapShown) && 'border-b border-border pb-3',
        )}
      >
        <View className={joinClasses('flex-row items-center gap-2', canSplit && 'w-[358px]')}>
          <SearchField
            value={query}
            onChangeText={setQuery}
            placeholder={t('accounts.search')}
            className="flex-1"
          />
          <SegmentedControl
            accessibilityLabel={t('accounts.view.label')}
            options={[
              { value: 'list', label: t('accounts.view.list') },
              { value: 'map', label: t('accounts.view.map') },
            ]}
            value={view}
            onChange={changeView}
          />
        </View>
        <View className={canSplit ? 'flex-1' : undefined}>
          <FilterChips query={query} filters={filters} accounts={accounts} />
        </View>
      </View>
      <View className="flex-1 flex-row">
        <View className={hasPane && !isMapShown ? 'w-[390px]' : 'flex-1'}>
          {isMapShown ? (
            <AccountMap
              MapView={MapView}
              accounts={accounts}
              searchKey={searchKey}
              statusContext={statusContext}
              positionState={positionState}
              onOpen={openAccount}
              onLoadError={() => setHasMapFailed(true)}
            />
          ) : (
            list
          )}
        </View>
        {hasPane && (
          <View className="flex-1 border-l border-border">
            <SelectedAccount accountId={selectedId} />
          </View>
        )}
      </View>
    </Screen>
  );
}
