import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, ListRow, RowGroup, SectionTitle, StatCard } from '../../../components';
import {
  getDoneRatio,
  sumProgress,
  type ProgressCounts,
} from '../../../features/objectives/objectives';
import { useRecordsById } from '../../../hooks';
import { useFormatters } from '../../../i18n';
import type { OwnerProgress } from '../../../services/generatedApi';
import { useBreakpoint } from '../../../theme';
import { AccountProgressList } from './AccountProgressList';
import { ProgressSummary } from './ProgressSummary';

function ProgressStats({ total }: { total: ProgressCounts }) {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();
  const { accountCount, doneCount, failedCount } = total;
  return (
    <View className="flex-row flex-wrap gap-3">
      <StatCard
        icon="check"
        tone="success"
        label={t('objectives.status.done')}
        value={formatPercent(getDoneRatio(total))}
        details={[
          {
            label: t('objectives.accountsDone', {
              count: accountCount,
              done: formatNumber(doneCount),
              total: formatNumber(accountCount),
            }),
          },
        ]}
      />
      <StatCard
        icon="target"
        tone="gold"
        label={t('objectives.review.remaining')}
        value={formatNumber(accountCount - doneCount)}
        details={[
          {
            value: formatNumber(failedCount),
            label: t('objectives.review.failed', { count: failedCount }),
          },
        ]}
      />
    </View>
  );
}

interface ProgressReviewProps {
  objectiveId: string;
  owners: OwnerProgress[];
  /** Content above the totals. */
  children: ReactNode;
}

/** Totals, then progress by the rep who owns the accounts. Pressing a rep filters the accounts. */
export function ProgressReview({ objectiveId, owners, children }: ProgressReviewProps) {
  const { t } = useTranslation();
  const { isWide } = useBreakpoint();
  const usersById = useRecordsById('users');
  const [selectedOwnerId, setSelectedOwnerId] = useState<string>();
  const selectedOwner = owners.find(owner => owner.ownerUserId === selectedOwnerId);
  const total = sumProgress(owners);
  const toggleOwner = (id: string) => setSelectedOwnerId(id === selectedOwnerId ? undefined : id);
  const columnClassName = isWide ? 'flex-1 gap-3' : 'gap-3';
  return (
    <View className={isWide ? 'flex-row items-start gap-6' : 'gap-3'}>
      <View className={columnClassName}>
        {children}
        <ProgressStats total={total} />
        {owners.length > 0 && (
          <>
            <SectionTitle title={t('objectives.review.byRep')} />
            <RowGroup>
              {owners.map(({ ownerUserId, ...counts }) => {
                const name =
                  usersById[ownerUserId ?? '']?.name ?? t('objectives.review.unassigned');
                return (
                  <ListRow
                    key={ownerUserId ?? 'unassigned'}
                    title={name}
                    leading={<Avatar name={name} tone={ownerUserId ? 'primary' : 'neutral'} />}
                    trailing={null}
                    isSelected={ownerUserId === selectedOwnerId}
                    onPress={ownerUserId ? () => toggleOwner(ownerUserId) : undefined}
                  >
                    <View className="mt-1.5">
                      <ProgressSummary counts={counts} />
                    </View>
                  </ListRow>
                );
              })}
            </RowGroup>
          </>
        )}
      </View>
      <View className={columnClassName}>
        <AccountProgressList
          objectiveId={objectiveId}
          ownerUserId={selectedOwner && selectedOwnerId}
          counts={selectedOwner ?? total}
        />
      </View>
    </View>
  );
}
