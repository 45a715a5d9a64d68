import { RowGroup } from '../../components';
import { sortNotes, type Note } from '../../features/notes/notes';
import { ActivityRow } from '../accounts/detail/ActivityRow';
import { useNoteItem } from '../notes/useNoteItem';

export function VisitNotes({ notes }: { notes: readonly Note[] }) {
  const createNoteItem = useNoteItem();
  if (notes.length === 0) return null;
  return (
    <RowGroup>
      {sortNotes(notes).map(note => (
        <ActivityRow key={note.id} item={createNoteItem(note)} />
      ))}
    </RowGroup>
  );
}
