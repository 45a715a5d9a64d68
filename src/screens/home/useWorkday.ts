import { useMemo } from 'react';

import { getDayStops, listUnplannedVisits, selectPlan } from '../../features/plan/stops';
import { useAppSelector, useCurrentUser, useRecords } from '../../hooks';
import type { PlainDate } from '../../utils/plainDates';

/** Returns the user's stops on `date`, and the visits that the user made besides. */
export function useWorkday(date: PlainDate) {
  const userId = useCurrentUser().id;
  const plan = useAppSelector(selectPlan);
  const visits = useRecords('visits');
  return useMemo(
    () => ({
      date,
      stops: getDayStops(plan, date),
      unplannedVisits: listUnplannedVisits(visits, plan, userId, date),
    }),
    [date, plan, userId, visits],
  );
}

export type Workday = ReturnType<typeof useWorkday>;
