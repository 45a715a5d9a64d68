import moment from 'moment';
import { useMemo } from 'react';

import {
  getIntervalDaysByTier,
  type VisitStatusContext,
} from '../../features/accounts/visitStatus';
import { useNow, useOrg } from '../../hooks';
import { usePlannedTodayAccountIds } from '../plan/usePlannedTodayAccountIds';

const DAY_CHANGE_POLL_MS = 60_000;

export function useVisitStatusContext(): VisitStatusContext {
  const org = useOrg();
  const plannedTodayIds = usePlannedTodayAccountIds();
  const startOfTodayMs = moment(useNow(DAY_CHANGE_POLL_MS)).startOf('day').valueOf();
  return useMemo(
    () => ({ startOfTodayMs, intervalDaysByTier: getIntervalDaysByTier(org), plannedTodayIds }),
    [org, plannedTodayIds, startOfTodayMs],
  );
}
