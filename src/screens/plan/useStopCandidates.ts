import { useMemo } from 'react';

import { EMPTY_FILTERS } from '../../features/accounts/accountFilters';
import { getAccountIndex } from '../../features/accounts/accountIndex';
import { searchAccounts } from '../../features/accounts/searchAccounts';
import type { Account } from '../../features/accounts/types';
import { getDayStops, getStopStatus, hasStopAt, type Plan } from '../../features/plan/stops';
import { findMissedDates, suggestAccounts } from '../../features/plan/suggestions';
import { useCurrentUser, useRecords, useToday } from '../../hooks';
import { listWeekDates, type PlainDate } from '../../utils/plainDates';
import { useVisitStatusContext } from '../accounts/useVisitStatusContext';

const MAX_SUGGESTION_COUNT = 20;

/** A section heading or an account. */
export type CandidateRow = 'suggested' | 'others' | Account;

function buildRows(suggested: Account[], others: Account[]): CandidateRow[] {
  if (suggested.length === 0) return others;
  if (others.length === 0) return ['suggested', ...suggested];
  return ['suggested', ...suggested, 'others', ...others];
}

/** Lists the accounts that match `query` and can join `date`. Without a query, suggestions lead. */
export function useStopCandidates(plan: Plan, date: PlainDate, query: string) {
  const userId = useCurrentUser().id;
  const today = useToday();
  const statusContext = useVisitStatusContext();
  const index = getAccountIndex(useRecords('accounts'), useRecords('contacts'));
  return useMemo(() => {
    const upcomingStops = listWeekDates(date)
      .flatMap(weekDate => getDayStops(plan, weekDate))
      .filter(stop => getStopStatus(stop, today) === 'upcoming');
    const plannedDates = new Map(upcomingStops.map(stop => [stop.accountId, stop.date]));
    const missedDates = findMissedDates(plan, today);
    const dayStops = getDayStops(plan, date);
    const accounts = searchAccounts(index, {
      query,
      filters: EMPTY_FILTERS,
      sort: 'name',
      position: null,
      statusContext,
    }).filter(account => !hasStopAt(dayStops, account.id));

    const unplanned = query ? [] : accounts.filter(account => !plannedDates.has(account.id));
    const suggested = new Set([
      ...unplanned.filter(account => missedDates.has(account.id)),
      ...suggestAccounts(unplanned, userId, statusContext).slice(0, MAX_SUGGESTION_COUNT),
    ]);
    const others = accounts.filter(account => !suggested.has(account));
    return { rows: buildRows([...suggested], others), plannedDates, missedDates, statusContext };
  }, [date, index, plan, query, statusContext, today, userId]);
}
