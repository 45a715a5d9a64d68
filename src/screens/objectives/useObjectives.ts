import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import type { Account } from '../../features/accounts/types';
import {
  compareByEndDate,
  getPhase,
  listLatestExecutions,
  listMarketObjectives,
  type Execution,
  type Objective,
  type Phase,
} from '../../features/objectives/objectives';
import {
  countProgress,
  listAccountProgress,
  type ProgressCounts,
} from '../../features/objectives/progress';
import { useCurrentUser, useMergedRecords, useNow, useRecord, useRecords } from '../../hooks';
import { hasAccess } from '../../navigation/access';
import {
  useListObjectiveExecutionsQuery,
  useListObjectiveProgressQuery,
} from '../../services/generatedApi';
import { MAX_PAGE_SIZE } from '../../services/paging';

const CLOCK_INTERVAL_MS = 60_000;

export interface AccountObjective {
  objective: Objective;
  /** The latest one at the account. */
  execution: Execution | undefined;
}

/** Returns the objectives that run at `account` now. */
export function useAccountObjectives(account: Account): AccountObjective[] {
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const objectives = useRecords('objectives');
  const market = useRecord('markets', account.marketId);
  // A manager's replica lacks the activity of markets that are not assigned to them.
  const isReplicated = useCurrentUser().marketIds.includes(account.marketId);
  const { currentData } = useListObjectiveExecutionsQuery(
    isReplicated ? skipToken : { accountId: account.id, limit: MAX_PAGE_SIZE },
  );
  const executions = listLatestExecutions(
    useMergedRecords(
      'objectiveExecutions',
      useRecords('objectiveExecutions').filter(execution => execution.accountId === account.id),
      currentData?.items,
    ),
  );
  return (market ? listMarketObjectives(objectives, market, nowMs) : []).map(objective => ({
    objective,
    execution: executions.find(execution => execution.objectiveId === objective.id),
  }));
}

/** Returns the objectives in `phase`, by end date: the next first, or the last to have ended. */
export function useObjectivesInPhase(phase: Phase): Objective[] {
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const objectives = useRecords('objectives');
  const markets = useRecords('markets');
  return useMemo(() => {
    const matches = objectives
      .filter(objective => getPhase(objective, markets, nowMs) === phase)
      .sort(compareByEndDate);
    return phase === 'ended' ? matches.reverse() : matches;
  }, [markets, nowMs, objectives, phase]);
}

/**
 * Returns progress by objective id. A rep's comes from the replica and works offline. A manager's
 * covers the whole org, so it comes from the server and is absent until that answers.
 */
export function useProgressById(objectives: Objective[]): ReadonlyMap<string, ProgressCounts> {
  const isManager = hasAccess(useCurrentUser(), 'managers');
  const accounts = useRecords('accounts');
  const executions = useRecords('objectiveExecutions');
  const [minEndDate] = objectives.map(objective => objective.endDate).sort();
  const { data } = useListObjectiveProgressQuery(
    isManager && minEndDate ? { minEndDate } : skipToken,
  );
  return useMemo(() => {
    if (isManager) return new Map(data?.items.map(item => [item.objectiveId, item]));
    return new Map(
      objectives.map(each => [
        each.id,
        countProgress(listAccountProgress(each, accounts, executions)),
      ]),
    );
  }, [accounts, data, executions, isManager, objectives]);
}
