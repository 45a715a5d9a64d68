import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import type { Objective } from '../../../features/objectives/objectives';
import {
  countProgressByOwner,
  filterAccountProgress,
  listAccountProgress,
} from '../../../features/objectives/progress';
import { useCurrentUser, useRecords } from '../../../hooks';
import type { AccountProgress } from '../../../services/generatedApi';
import { AccountProgressRows } from './AccountProgressRows';
import { ProgressReview } from './ProgressReview';

const PAGE_SIZE = 30;

function AccountPages({ accounts }: { accounts: AccountProgress[] }) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      <AccountProgressRows accounts={accounts.slice(0, visibleCount)} />
      {accounts.length > visibleCount && (
        <Button
          variant="secondary"
          size="medium"
          label={t('common.actions.loadMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

/** A rep's review, from the replica. It opens at the rep's own accounts that are still open. */
export function RepProgress({ objective }: { objective: Objective }) {
  const user = useCurrentUser();
  const allAccounts = useRecords('accounts');
  const executions = useRecords('objectiveExecutions');
  const accounts = useMemo(
    () =>
      listAccountProgress(objective, allAccounts, executions).sort((first, second) =>
        first.name.localeCompare(second.name),
      ),
    [allAccounts, executions, objective],
  );
  const ownOpenFilter = { ownerUserId: user.id, status: 'open' } as const;
  return (
    <ProgressReview
      objective={objective}
      owners={countProgressByOwner(accounts)}
      initialFilter={filterAccountProgress(accounts, ownOpenFilter).length > 0 ? ownOpenFilter : {}}
      renderAccounts={filter => <AccountPages accounts={filterAccountProgress(accounts, filter)} />}
    />
  );
}
