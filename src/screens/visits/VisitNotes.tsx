import { RowGroup } from '../../components';
import type { Note } from '../../features/notes/notes';
import { ActivityRow } from '../accounts/detail/ActivityRow';
import { useNoteItem } from '../notes/useNoteItem';

export function VisitNotes({ notes }: { notes: readonly Note[] }) {
  const createNoteItem = useNoteItem();
  if (notes.length === 0) return null;
  const sortedNotes = [...notes].sort(
    (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
  return (
    <RowGroup>
      {sortedNotes.map(note => (
        <ActivityRow key={note.id} item={createNoteItem(note)} />
      ))}
    </RowGroup>
  );
}
