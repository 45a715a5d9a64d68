import { useMemo } from 'react';

import { useRecords, useToday } from '../../hooks';

/** Returns the accounts that the current user has planned for today. The result is memoized. */
export function usePlannedTodayAccountIds(): ReadonlySet<string> {
  const today = useToday();
  const stops = useRecords('plannedVisits');
  return useMemo(
    () => new Set(stops.filter(stop => stop.date === today).map(stop => stop.accountId)),
    [stops, today],
  );
}
