import { useTranslation } from 'react-i18next';

import type { Note } from '../../features/notes/notes';
import { useCurrentUser } from '../../hooks';
import type { ActivityItem } from '../accounts/detail/ActivityItem';
import { NoteMenu } from './NoteMenu';

/** Returns a function that describes a note as an activity row. Its author can change it. */
export function useNoteItem(): (note: Note) => ActivityItem {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return note => ({
    id: note.id,
    userId: note.userId,
    text: note.text,
    occurredAt: note.createdAt,
    row: {
      title: t(note.source === 'voice' ? 'accounts.notes.voiceLabel' : 'accounts.notes.label'),
      icon: note.source === 'voice' ? 'microphone-outline' : 'note-text-outline',
      tone: 'gold',
      actions: note.userId === user.id && <NoteMenu note={note} />,
    },
  });
}
