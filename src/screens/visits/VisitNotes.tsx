import { RowGroup } from '../../components';
import type { Note } from '../../features/notes/notes';
import { sortNewestFirst } from '../accounts/detail/ActivityItem';
import { ActivityRow } from '../accounts/detail/ActivityRow';
import { useNoteItem } from '../notes/useNoteItem';

export function VisitNotes({ notes }: { notes: readonly Note[] }) {
  const createNoteItem = useNoteItem();
  if (notes.length === 0) return null;
  return (
    <RowGroup>
      {sortNewestFirst(notes.map(createNoteItem)).map(item => (
        <ActivityRow key={item.id} item={item} />
      ))}
    </RowGroup>
  );
}
