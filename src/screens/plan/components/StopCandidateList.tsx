import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { EmptyState, Icon, joinClasses, SearchField, Tag, Text } from '../../../components';
import { EMPTY_FILTERS } from '../../../features/accounts/accountFilters';
import { getAccountIndex } from '../../../features/accounts/accountIndex';
import { searchAccounts } from '../../../features/accounts/searchAccounts';
import type { Account } from '../../../features/accounts/types';
import { getDayStops, type Plan } from '../../../features/plan/stops';
import { suggestAccounts } from '../../../features/plan/suggestions';
import { useCurrentUser, useRecords } from '../../../hooks';
import { useFormatters } from '../../../i18n';
import { listWeekDates, type PlainDate } from '../../../utils/plainDates';
import { useVisitStatusContext } from '../../accounts/useVisitStatusContext';
import { VisitStatusTag } from '../../accounts/VisitStatusTag';

const MAX_SUGGESTION_COUNT = 20;

interface StopCandidateListProps {
  plan: Plan;
  date: PlainDate;
  selectedIds: string[];
  isFull: boolean;
  onToggle: (accountId: string) => void;
}

/** A section heading or an account. */
type Row = 'suggested' | 'others' | Account;

function useCandidateRows(plan: Plan, date: PlainDate, query: string) {
  const userId = useCurrentUser().id;
  const statusContext = useVisitStatusContext();
  const index = getAccountIndex(useRecords('accounts'), useRecords('contacts'));
  return useMemo(() => {
    const weekStops = listWeekDates(date).flatMap(weekDate => getDayStops(plan, weekDate));
    const plannedDates = new Map(weekStops.map(stop => [stop.accountId, stop.date]));
    const dayAccountIds = new Set(getDayStops(plan, date).map(stop => stop.accountId));
    const accounts = searchAccounts(index, {
      query,
      filters: EMPTY_FILTERS,
      sort: 'name',
      position: null,
      statusContext,
    }).filter(account => !dayAccountIds.has(account.id));

    const unplanned = query ? [] : accounts.filter(account => !plannedDates.has(account.id));
    const suggested = suggestAccounts(unplanned, userId, statusContext).slice(
      0,
      MAX_SUGGESTION_COUNT,
    );
    const others = accounts.filter(account => !suggested.includes(account));
    const rows: Row[] =
      suggested.length > 0 ? ['suggested', ...suggested, 'others', ...others] : others;
    return {
      rows: rows.at(-1) === 'others' ? rows.slice(0, -1) : rows,
      plannedDates,
      statusContext,
    };
  }, [date, index, plan, query, statusContext, userId]);
}

export function StopCandidateList({
  plan,
  date,
  selectedIds,
  isFull,
  onToggle,
}: StopCandidateListProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [query, setQuery] = useState('');
  const { rows, plannedDates, statusContext } = useCandidateRows(plan, date, query);

  function renderRow(row: Row) {
    if (typeof row === 'string') {
      return (
        <Text role="heading" variant="label" className="px-5 pb-1 pt-3">
          {t(`plan.add.${row}`)}
        </Text>
      );
    }
    const isChecked = selectedIds.includes(row.id);
    const isDisabled = isFull && !isChecked;
    const plannedDate = plannedDates.get(row.id);
    return (
      <Pressable
        role="checkbox"
        aria-checked={isChecked}
        disabled={isDisabled}
        onPress={() => onToggle(row.id)}
        className={joinClasses(
          'flex-row items-center gap-3 px-5 py-2.5 active:opacity-60',
          isDisabled && 'opacity-50',
        )}
      >
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isChecked ? 'primary' : 'muted'}
        />
        <View className="flex-1">
          <Text variant="bodyStrong" numberOfLines={1}>
            {row.name}
          </Text>
          <Text variant="secondary" numberOfLines={1} className="mb-1">
            {`${t('common.tier', { tier: row.tier })} · ${row.address}`}
          </Text>
          {plannedDate ? (
            <Tag
              tone="primary"
              label={t('plan.add.plannedOn', { day: formatDate(plannedDate, 'weekday') })}
            />
          ) : (
            <VisitStatusTag account={row} statusContext={statusContext} />
          )}
        </View>
      </Pressable>
    );
  }

  return (
    <>
      <View className="px-5 py-2">
        <SearchField value={query} onChangeText={setQuery} placeholder={t('accounts.search')} />
      </View>
      {rows.length > 0 ? (
        <FlashList
          key={query}
          data={rows}
          extraData={selectedIds}
          keyExtractor={row => (typeof row === 'string' ? row : row.id)}
          getItemType={row => typeof row}
          renderItem={({ item }) => renderRow(item)}
          keyboardShouldPersistTaps="handled"
        />
      ) : (
        <EmptyState
          icon="store-search-outline"
          title={t(query ? 'accounts.empty.noMatchesTitle' : 'plan.add.noAccounts')}
        />
      )}
    </>
  );
}
