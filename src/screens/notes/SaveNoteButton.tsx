import { useTranslation } from 'react-i18next';

import { Button, useToast, type ButtonProps } from '../../components';
import { submitNoteDraft, type NoteTarget } from '../../features/notes/notes';
import { useAction, useAppDispatch } from '../../hooks';
import { useHasNoteDraft } from './NoteEditor';

interface SaveNoteButtonProps extends Pick<ButtonProps, 'variant' | 'size' | 'className'> {
  target: NoteTarget;
  onSaved?: () => void;
}

export function SaveNoteButton({ target, onSaved, ...buttonProps }: SaveNoteButtonProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const hasDraft = useHasNoteDraft(target);
  const { runAction, isRunning } = useAction();

  async function saveNote() {
    await dispatch(submitNoteDraft(target));
    onSaved?.();
    showToast({ message: t('accounts.notes.saved') });
  }

  return (
    <Button
      {...buttonProps}
      label={t('accounts.notes.save')}
      isDisabled={!hasDraft}
      isLoading={isRunning}
      onPress={() => runAction(saveNote)}
    />
  );
}
