import { useTranslation } from 'react-i18next';

import {
  useAccountNotesInfiniteQuery,
  useAccountVisitsInfiniteQuery,
} from '../../../features/accounts/activityApi';
import type { Visit } from '../../../features/visits/visits';
import { useMergedRecords, useRecords } from '../../../hooks';
import { useFormatters } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { useCallActivity } from '../../calls/useCallActivity';
import { useNoteItem } from '../../notes/useNoteItem';
import { VisitTag } from '../../visits/VisitTag';
import type { ActivityItem } from './ActivityItem';

/** Returns the account's visits, notes and calls, newest first, from the replica and the server. */
export function useAccountActivity(accountId: string) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDuration } = useFormatters();
  const createNoteItem = useNoteItem();
  const visitsQuery = useAccountVisitsInfiniteQuery(accountId);
  const notesQuery = useAccountNotesInfiniteQuery(accountId);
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
  const callItems = useCallActivity(accountId);

  function createVisitItem(visit: Visit): ActivityItem {
    const seconds =
      visit.checkOutAt && (Date.parse(visit.checkOutAt) - Date.parse(visit.checkInAt)) / 1000;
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

  const queries = [visitsQuery, notesQuery];
  return {
    items: [...visits.map(createVisitItem), ...notes.map(createNoteItem), ...callItems].sort(
      (first, second) => Date.parse(second.occurredAt) - Date.parse(first.occurredAt),
    ),
    isLoading: queries.some(query => query.isLoading),
    error: visitsQuery.error ?? notesQuery.error,
    hasNextPage: queries.some(query => query.hasNextPage),
    fetchNextPage: () => queries.forEach(query => query.hasNextPage && query.fetchNextPage()),
    refetch: () => queries.forEach(query => query.refetch()),
  };
}
