import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionTitle, SegmentedControl } from '../../../components';
import type { Objective } from '../../../features/objectives/objectives';
import { sumProgress, type ProgressFilter } from '../../../features/objectives/progress';
import { useRecordsById } from '../../../hooks';
import type { OwnerProgress } from '../../../services/generatedApi';
import { useBreakpoint } from '../../../theme';
import { ObjectiveBrief } from '../components/ObjectiveBrief';
import { OwnerRows } from './OwnerRows';
import { ProgressFilterChips } from './ProgressFilterChips';
import { ProgressStats } from './ProgressStats';

const GROUPINGS = ['byRep', 'byAccount'] as const;

interface ProgressReviewProps {
  objective: Objective;
  owners: OwnerProgress[];
  /** Opens the review at these accounts instead of the list of reps. */
  initialFilter?: ProgressFilter;
  renderAccounts: (filter: ProgressFilter) => ReactNode;
}

/** Totals, then progress by rep and by account: side by side if there is room, else one at a time. */
export function ProgressReview(props: ProgressReviewProps) {
  const { objective, initialFilter, renderAccounts } = props;
  const { t } = useTranslation();
  const { isWide } = useBreakpoint();
  const usersById = useRecordsById('users');
  const [filter, setFilter] = useState(initialFilter ?? {});
  const [grouping, setGrouping] = useState<(typeof GROUPINGS)[number]>(
    initialFilter ? 'byAccount' : 'byRep',
  );
  const owners = props.owners.map(owner => ({
    ...owner,
    name: usersById[owner.ownerUserId ?? '']?.name ?? t('objectives.review.unassigned'),
  }));
  const hasSeveralOwners = owners.length > 1;

  function showOwnerAccounts(ownerUserId: string) {
    setFilter({ ...filter, ownerUserId });
    setGrouping('byAccount');
  }

  const summary = (
    <>
      <ObjectiveBrief objective={objective} />
      <ProgressStats total={sumProgress(owners)} />
    </>
  );
  const ownerList = (
    <OwnerRows owners={owners} selectedOwnerId={filter.ownerUserId} onSelect={showOwnerAccounts} />
  );
  const accountList = (
    <>
      <ProgressFilterChips owners={owners} filter={filter} onChange={setFilter} />
      {renderAccounts(filter)}
    </>
  );

  if (isWide) {
    return (
      <View className="flex-row items-start gap-6">
        <View className="flex-1 gap-3">
          {summary}
          {hasSeveralOwners && <SectionTitle title={t('objectives.review.byRep')} />}
          {hasSeveralOwners && ownerList}
        </View>
        <View className="flex-1 gap-3">
          <SectionTitle title={t('objectives.review.byAccount')} />
          {accountList}
        </View>
      </View>
    );
  }
  return (
    <>
      {summary}
      {hasSeveralOwners ? (
        <SegmentedControl
          accessibilityLabel={t('objectives.progress')}
          options={GROUPINGS.map(value => ({ value, label: t(`objectives.review.${value}`) }))}
          value={grouping}
          onChange={setGrouping}
        />
      ) : (
        <SectionTitle title={t('objectives.review.byAccount')} />
      )}
      {hasSeveralOwners && grouping === 'byRep' ? ownerList : accountList}
    </>
  );
}
