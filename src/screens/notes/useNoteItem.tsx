import { useTranslation } from 'react-i18next';

import { IconButton, useConfirm } from '../../components';
import { buildDeleteNote, type Note } from '../../features/notes/notes';
import { useCurrentUser, useEnqueueWrite } from '../../hooks';
import type { ActivityItem } from '../accounts/detail/ActivityItem';

/** Returns a function that describes a note as an activity row. Its author can delete it. */
export function useNoteItem(): (note: Note) => ActivityItem {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const confirm = useConfirm();
  const enqueueWrite = useEnqueueWrite();

  async function deleteNote(noteId: string) {
    const isConfirmed = await confirm({
      title: t('accounts.notes.deleteTitle'),
      message: t('accounts.notes.deleteMessage'),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await enqueueWrite(buildDeleteNote(noteId));
  }

  return ({ id, userId, text, source, createdAt }) => ({
    id,
    userId,
    text,
    occurredAt: createdAt,
    row: {
      title: t(source === 'voice' ? 'accounts.notes.voiceLabel' : 'accounts.notes.label'),
      icon: source === 'voice' ? 'microphone-outline' : 'note-text-outline',
      tone: 'gold',
      actions: userId === user.id && (
        <IconButton
          icon="trash-can-outline"
          accessibilityLabel={t('accounts.notes.delete')}
          onPress={() => deleteNote(id)}
        />
      ),
    },
  });
}
