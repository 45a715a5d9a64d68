import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  ChipRow,
  EmptyState,
  ListRow,
  QueryState,
  RowGroup,
  SectionTitle,
  Tag,
} from '../../../components';
import type { ProgressCounts } from '../../../features/objectives/objectives';
import { useAccountProgressPagesInfiniteQuery } from '../../../features/objectives/reviewApi';
import { useRecord } from '../../../hooks';
import { useAppNavigation } from '../../../navigation';
import type { AccountProgress } from '../../../services/generatedApi';
import { LoadMoreButton } from '../../interactions/LoadMoreButton';
import { ExecutionRow } from './ExecutionRow';

const STATUSES = ['done', 'failed', 'open'] as const;
type Status = (typeof STATUSES)[number];

function AccountProgressRow({ account }: { account: AccountProgress }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const owner = useRecord('users', account.ownerUserId);
  const openAccount = () =>
    navigation.navigate('AccountDetail', { accountId: account.id, tab: 'objectives' });
  if (account.execution) {
    return (
      <ExecutionRow title={account.name} execution={account.execution} onPress={openAccount} />
    );
  }
  return (
    <ListRow
      icon="store-outline"
      tone="neutral"
      title={account.name}
      subtitle={owner?.name ?? t('objectives.review.unassigned')}
      trailing={<Tag tone="warning" label={t('objectives.status.open')} />}
      onPress={openAccount}
    />
  );
}

interface AccountProgressListProps {
  objectiveId: string;
  ownerUserId: string | undefined;
  /** Of the accounts that `ownerUserId` selects. */
  counts: ProgressCounts;
}

export function AccountProgressList({
  objectiveId,
  ownerUserId,
  counts,
}: AccountProgressListProps) {
  const { t } = useTranslation();
  const owner = useRecord('users', ownerUserId);
  const [status, setStatus] = useState<Status>();
  const query = useAccountProgressPagesInfiniteQuery({ objectiveId, ownerUserId, status });
  const { accountCount, doneCount, failedCount } = counts;
  const statusCounts = {
    done: doneCount,
    failed: failedCount,
    open: accountCount - doneCount - failedCount,
  };
  return (
    <>
      <SectionTitle title={t('objectives.review.byAccount')} caption={owner?.name} />
      <ChipRow>
        <Chip
          label={t('common.all')}
          count={accountCount}
          isSelected={!status}
          onPress={() => setStatus(undefined)}
        />
        {STATUSES.map(value => (
          <Chip
            key={value}
            label={t(`objectives.status.${value}`)}
            count={statusCounts[value]}
            isSelected={status === value}
            onPress={() => setStatus(value)}
          />
        ))}
      </ChipRow>
      <QueryState query={query} isCompact>
        {({ pages }) =>
          pages[0].items.length === 0 ? (
            <EmptyState isCompact icon="store-outline" title={t('objectives.review.noAccounts')} />
          ) : (
            <RowGroup>
              {pages
                .flatMap(page => page.items)
                .map(account => (
                  <AccountProgressRow key={account.id} account={account} />
                ))}
            </RowGroup>
          )
        }
      </QueryState>
      <LoadMoreButton query={query} />
    </>
  );
}
