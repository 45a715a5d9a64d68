import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { EmptyState, Icon, joinClasses, SearchField, Tag, Text } from '../../../components';
import type { Account } from '../../../features/accounts/types';
import type { Plan } from '../../../features/plan/stops';
import { useFormatters } from '../../../i18n';
import type { PlainDate } from '../../../utils/plainDates';
import { VisitStatusTag } from '../../accounts/VisitStatusTag';
import { useStopCandidates, type CandidateRow } from '../useStopCandidates';

interface StopCandidateListProps {
  plan: Plan;
  date: PlainDate;
  selectedIds: string[];
  isFull: boolean;
  onToggle: (accountId: string) => void;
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
  const { rows, plannedDates, missedDates, statusContext } = useStopCandidates(plan, date, query);

  function renderTag(account: Account) {
    const plannedDate = plannedDates.get(account.id);
    const missedDate = missedDates.get(account.id);
    if (plannedDate) {
      const day = formatDate(plannedDate, 'weekday');
      return <Tag tone="primary" label={t('plan.add.plannedOn', { day })} />;
    }
    if (missedDate) {
      const day = formatDate(missedDate, 'weekday');
      return <Tag tone="warning" label={t('plan.add.missedOn', { day })} />;
    }
    return <VisitStatusTag account={account} statusContext={statusContext} />;
  }

  function renderRow(row: CandidateRow) {
    if (typeof row === 'string') {
      return (
        <Text role="heading" variant="label" className="px-5 pb-1 pt-3">
          {t(`plan.add.${row}`)}
        </Text>
      );
    }
    const isChecked = selectedIds.includes(row.id);
    const isDisabled = isFull && !isChecked;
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
          {renderTag(row)}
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
