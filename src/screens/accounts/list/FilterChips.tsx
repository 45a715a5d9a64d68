import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, SelectChip } from '../../../components';
import {
  countActiveFilters,
  parseAccountFilters,
  type AccountFilters,
} from '../../../features/accounts/accountFilters';
import { filtersChanged } from '../../../features/accounts/accountListSlice';
import type { Account } from '../../../features/accounts/types';
import { useAppDispatch, useCurrentUser } from '../../../hooks';
import { AccountExportChip } from '../../imports/AccountExportChip';
import { SavedFiltersChip } from '../../savedFilters/SavedFiltersChip';
import { FilterSheet } from './FilterSheet';
import { useListFilters } from './useListFilters';

const NOT_VISITED_PRESETS = [7, 14, 30, 60, 90];

interface FilterChipsProps {
  query: string;
  filters: AccountFilters;
  /** The accounts that match. */
  accounts: readonly Account[];
}

export function FilterChips({ query, filters, accounts }: FilterChipsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const listFilters = useListFilters(filters);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const activeCount = countActiveFilters(filters);
  const changeFilters = (changes: Partial<AccountFilters>) => dispatch(filtersChanged(changes));
  const isMine = filters.ownerIds.length === 1 && filters.ownerIds[0] === user.id;

  const renderActiveChip = (key: string, label: string, clearedFields: Partial<AccountFilters>) => (
    <Chip
      key={key}
      label={label}
      accessibilityLabel={t('accounts.filters.remove', { label })}
      trailingIcon="close"
      isSelected
      onPress={() => changeFilters(clearedFields)}
    />
  );
  const activeListChips = listFilters
    .filter(({ name }) => filters[name].length > 0 && !(name === 'ownerIds' && isMine))
    .map(({ name, label, options }) => {
      const [firstValue, ...otherValues] = filters[name];
      const firstLabel = options.find(option => option.value === firstValue)?.label ?? label;
      const chipLabel =
        otherValues.length > 0 ? `${firstLabel} +${otherValues.length}` : firstLabel;
      return renderActiveChip(name, chipLabel, { [name]: [] });
    });

  return (
    <>
      <ChipRow>
        <Chip
          icon="tune-variant"
          label={
            activeCount > 0
              ? t('accounts.filters.withCount', { count: activeCount })
              : t('accounts.filters.title')
          }
          onPress={() => setIsSheetOpen(true)}
        />
        {activeListChips}
        {filters.isArchived &&
          renderActiveChip('archived', t('accounts.filters.archivedOnly'), { isArchived: false })}
        <Chip
          label={t('accounts.filters.mine')}
          isSelected={isMine}
          onPress={() => changeFilters({ ownerIds: isMine ? [] : [user.id] })}
        />
        {filters.notVisitedDays === null ? (
          <SelectChip
            label={t('accounts.filters.notVisited')}
            options={NOT_VISITED_PRESETS.map(count => ({
              value: String(count),
              label: t('accounts.filters.notVisitedDays', { count }),
            }))}
            value={null}
            onChange={value => changeFilters({ notVisitedDays: Number(value) })}
          />
        ) : (
          renderActiveChip(
            'notVisited',
            t('accounts.filters.notVisitedDays', { count: filters.notVisitedDays }),
            {
              notVisitedDays: null,
            },
          )
        )}
        <SavedFiltersChip
          kind="accounts"
          criteria={activeCount > 0 ? filters : {}}
          onApply={criteria => changeFilters(parseAccountFilters(criteria))}
        />
        <AccountExportChip search={query} filters={filters} accountCount={accounts.length} />
      </ChipRow>
      <FilterSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        filters={filters}
        onChange={changeFilters}
        matchCount={accounts.length}
      />
    </>
  );
}
