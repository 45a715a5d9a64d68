import type { AccountProgress, OwnerProgress } from '../../services/generatedApi';
import type { RecordOf } from '../../sync';
import { appliesToMarket } from '../interactions/interactions';
import { listLatestExecutions, type Execution, type Objective } from './objectives';

export type ProgressCounts = Omit<OwnerProgress, 'ownerUserId'>;

export const PROGRESS_STATUSES = ['open', 'done', 'failed'] as const;

export interface ProgressFilter {
  ownerUserId?: string;
  status?: (typeof PROGRESS_STATUSES)[number];
}

/** Returns the active accounts in the objective's markets, each with its latest execution. */
export function listAccountProgress(
  objective: Objective,
  accounts: readonly RecordOf<'accounts'>[],
  executions: readonly Execution[],
): AccountProgress[] {
  const latestExecutions = listLatestExecutions(
    executions.filter(execution => execution.objectiveId === objective.id),
  );
  const executionsByAccountId = new Map(latestExecutions.map(each => [each.accountId, each]));
  return accounts
    .filter(account => !account.archived && appliesToMarket(objective, account.marketId))
    .map(({ id, name, ownerUserId }) => ({
      id,
      name,
      ownerUserId,
      execution: executionsByAccountId.get(id) ?? null,
    }));
}

export function filterAccountProgress(
  accounts: readonly AccountProgress[],
  { ownerUserId, status }: ProgressFilter,
): AccountProgress[] {
  return accounts
    .filter(account => !ownerUserId || account.ownerUserId === ownerUserId)
    .filter(account => !status || (account.execution?.status ?? 'open') === status);
}

export function countProgress(accounts: readonly AccountProgress[]): ProgressCounts {
  return {
    accountCount: accounts.length,
    doneCount: filterAccountProgress(accounts, { status: 'done' }).length,
    failedCount: filterAccountProgress(accounts, { status: 'failed' }).length,
  };
}

/** Returns one entry per owner, the furthest ahead first. */
export function countProgressByOwner(accounts: readonly AccountProgress[]): OwnerProgress[] {
  return [...new Set(accounts.map(account => account.ownerUserId))]
    .map(ownerUserId => ({
      ownerUserId,
      ...countProgress(accounts.filter(account => account.ownerUserId === ownerUserId)),
    }))
    .sort((first, second) => getDoneRatio(second) - getDoneRatio(first));
}

export function sumProgress(counts: readonly ProgressCounts[]): ProgressCounts {
  return counts.reduce(
    (sum, each) => ({
      accountCount: sum.accountCount + each.accountCount,
      doneCount: sum.doneCount + each.doneCount,
      failedCount: sum.failedCount + each.failedCount,
    }),
    { accountCount: 0, doneCount: 0, failedCount: 0 },
  );
}

export function getDoneRatio({ doneCount, accountCount }: ProgressCounts): number {
  return accountCount === 0 ? 0 : doneCount / accountCount;
}
