import { useMemo } from 'react';

import { buildCallList, listCallsToday } from '../../features/calls/callList';
import { useTopInsights } from '../../features/insights/useTopInsights';
import { useCurrentUser, useRecords } from '../../hooks';
import { useVisitStatusContext } from '../accounts/useVisitStatusContext';

const INSIGHT_COUNT = 20;

/** Returns who to call and today's calls. Offline, the list has only the insights still cached. */
export function useCallList() {
  const userId = useCurrentUser().id;
  const accounts = useRecords('accounts');
  const calls = useRecords('phoneCalls');
  const followUps = useRecords('followUps');
  const insights = useTopInsights(INSIGHT_COUNT).data?.items;
  const statusContext = useVisitStatusContext();
  return useMemo(
    () => ({
      entries: buildCallList({
        userId,
        accounts,
        calls,
        followUps,
        insights: insights ?? [],
        statusContext,
      }),
      callsToday: listCallsToday(calls, userId, statusContext.startOfTodayMs),
    }),
    [accounts, calls, followUps, insights, statusContext, userId],
  );
}
