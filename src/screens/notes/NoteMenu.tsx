import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, useConfirm } from '../../components';
import {
  buildDeleteNoteWrite,
  buildUpdateNoteWrite,
  MAX_NOTE_LENGTH,
  type Note,
} from '../../features/notes/notes';
import { useEnqueueWrite } from '../../hooks';
import { useFormatters } from '../../i18n';
import { TextEditSheet } from './TextEditSheet';

/** Edits or deletes a saved note. */
export function NoteMenu({ note }: { note: Note }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const confirm = useConfirm();
  const enqueueWrite = useEnqueueWrite();
  const [isEditing, setIsEditing] = useState(false);

  async function deleteNote() {
    const isConfirmed = await confirm({
      title: t('accounts.notes.deleteTitle'),
      message: t('accounts.notes.deleteMessage'),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await enqueueWrite(buildDeleteNoteWrite(note.id));
  }

  /** A note cannot be blank, so erasing its text offers to delete it. */
  async function saveText(text: string) {
    if (text) return enqueueWrite(buildUpdateNoteWrite(note.id, text));
    await deleteNote();
    return true;
  }

  return (
    <>
      <ActionMenu
        title={t('accounts.notes.label')}
        accessibilityLabel={t('accounts.notes.actions')}
        actions={[
          {
            label: t('accounts.notes.edit'),
            icon: 'pencil-outline',
            onPress: () => setIsEditing(true),
          },
          {
            label: t('accounts.notes.delete'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: deleteNote,
          },
        ]}
      />
      {isEditing && (
        <TextEditSheet
          title={t('accounts.notes.label')}
          subtitle={formatDateTime(note.createdAt)}
          draftKey={`note/edit/${note.id}`}
          savedText={note.text}
          maxLength={MAX_NOTE_LENGTH}
          onSave={saveText}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
