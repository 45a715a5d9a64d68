import { useTranslation } from 'react-i18next';

import {
  useAccountCallsInfiniteQuery,
  useAccountNotesInfiniteQuery,
  useAccountVisitsInfiniteQuery,
} from '../../../features/accounts/activityApi';
import { getVisitSeconds, type Visit } from '../../../features/visits/visits';
import { useMergedRecords, useRecords } from '../../../hooks';
import { useFormatters } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { useCallItem } from '../../calls/useCallItem';
import { useNoteItem } from '../../notes/useNoteItem';
import { VisitTag } from '../../visits/VisitTag';
import { sortNewestFirst, type ActivityItem } from './ActivityItem';

/** Returns the account's visits, notes and calls, newest first, from the replica and the server. */
export function useAccountActivity(accountId: string) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDuration } = useFormatters();
  const createNoteItem = useNoteItem();
  const createCallItem = useCallItem();
  const visitsQuery = useAccountVisitsInfiniteQuery(accountId);
  const notesQuery = useAccountNotesInfiniteQuery(accountId);
  const callsQuery = useAccountCallsInfiniteQuery(accountId);
  const visits = useMergedRecords(
    'visits',
    useRecords('visits').filter(visit => visit.accountId === accountId),
    visitsQuery.currentData?.pages.flatMap(page => page.items),
  );
  const notes = useMergedRecords(
    'notes',
    useRecords('notes').filter(note => note.accountId === accountId),
    notesQuery.currentData?.pages.flatMap(page => page.items),
  );
  const calls = useMergedRecords(
    'phoneCalls',
    useRecords('phoneCalls').filter(call => call.accountId === accountId),
    callsQuery.currentData?.pages.flatMap(page => page.items),
  );

  function createVisitItem(visit: Visit): ActivityItem {
    const seconds = getVisitSeconds(visit);
    return {
      id: visit.id,
      occurredAt: visit.checkInAt,
      userId: visit.userId,
      row: {
        title: seconds ? `${t('visits.title')} · ${formatDuration(seconds)}` : t('visits.title'),
        icon: 'map-marker-check-outline',
        tone: visit.status === 'abandoned' ? 'neutral' : 'primary',
        trailing:
          visit.status === 'completed' && !visit.flagged ? undefined : <VisitTag visit={visit} />,
        onPress: () => navigation.navigate('Visit', { visitId: visit.id }),
      },
    };
  }

  const queries = [visitsQuery, notesQuery, callsQuery];
  return {
    items: sortNewestFirst([
      ...visits.map(createVisitItem),
      ...notes.map(createNoteItem),
      ...calls.map(createCallItem),
    ]),
    isLoading: queries.some(query => query.isLoading),
    error: queries.find(query => query.error)?.error,
    isFetchingNextPage: queries.some(query => query.isFetchingNextPage),
    hasNextPage: queries.some(query => query.hasNextPage),
    fetchNextPage: () => queries.forEach(query => query.hasNextPage && query.fetchNextPage()),
    refetch: () => queries.forEach(query => query.refetch()),
  };
}
