import { useTranslation } from 'react-i18next';

import { RowGroup, SectionTitle } from '../../components';
import { sortNotes } from '../../features/notes/notes';
import { useRecords } from '../../hooks';
import { ActivityRow } from '../accounts/detail/ActivityRow';
import { useNoteItem } from './useNoteItem';

interface LatestNoteProps {
  accountId: string;
  /** The notes of this visit are skipped. */
  excludedVisitId?: string;
}

/** The account's latest note in the replica, if it has one. */
export function LatestNote({ accountId, excludedVisitId }: LatestNoteProps) {
  const { t } = useTranslation();
  const createNoteItem = useNoteItem();
  const notes = useRecords('notes').filter(
    note => note.accountId === accountId && note.visitId !== excludedVisitId,
  );
  const latestNote = sortNotes(notes).at(-1);
  if (!latestNote) return null;
  return (
    <>
      <SectionTitle
        title={t(excludedVisitId ? 'accounts.notes.previous' : 'accounts.notes.latest')}
      />
      <RowGroup>
        <ActivityRow item={createNoteItem(latestNote)} />
      </RowGroup>
    </>
  );
}
