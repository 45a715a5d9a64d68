import { useTranslation } from 'react-i18next';

import { RowGroup, SectionTitle } from '../../components';
import { useRecords } from '../../hooks';
import { sortNewestFirst } from '../accounts/detail/ActivityItem';
import { ActivityRow } from '../accounts/detail/ActivityRow';
import { useCallItem } from '../calls/useCallItem';
import { useNoteItem } from './useNoteItem';

interface LatestNoteProps {
  accountId: string;
  /** The notes of this visit are skipped. */
  excludedVisitId?: string;
}

/** The account's latest note or call note in the replica, if it has one. */
export function LatestNote({ accountId, excludedVisitId }: LatestNoteProps) {
  const { t } = useTranslation();
  const createNoteItem = useNoteItem();
  const createCallItem = useCallItem();
  const calls = useRecords('phoneCalls').filter(call => call.accountId === accountId && call.note);
  const notes = useRecords('notes').filter(
    note => note.accountId === accountId && note.visitId !== excludedVisitId,
  );
  const [latestItem] = sortNewestFirst([
    ...notes.map(createNoteItem),
    ...calls.map(createCallItem),
  ]);
  if (!latestItem) return null;
  return (
    <>
      <SectionTitle
        title={t(excludedVisitId ? 'accounts.notes.previous' : 'accounts.notes.latest')}
      />
      <RowGroup>
        <ActivityRow item={latestItem} />
      </RowGroup>
    </>
  );
}
