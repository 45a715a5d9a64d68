import { useTranslation } from 'react-i18next';

import { Button, IconButton, Notice, useConfirm, useToast } from '../../components';
import { useAction, useIsOnline, useSyncRefresh } from '../../hooks';
import type { PendingRequest } from '../admin/useAdminAction';
import type { FormStatus } from '../admin/useAdminForm';

/** The notices above an online-only editor: no connection, or the server's refusal. */
export function EditorNotices({ status }: { status: FormStatus }) {
  const { t } = useTranslation();
  return (
    <>
      {!useIsOnline() && (
        <Notice tone="warning" icon="cloud-off-outline" message={t('objectives.form.offline')} />
      )}
      {!!status.errorMessage && <Notice tone="danger" message={status.errorMessage} />}
    </>
  );
}

export function EditorSaveButton({ status }: { status: FormStatus }) {
  const { t } = useTranslation();
  return (
    <Button
      label={t('common.actions.save')}
      isLoading={status.isSubmitting}
      isDisabled={!useIsOnline()}
      onPress={status.submit}
      className="flex-1"
    />
  );
}

interface EditorDeleteButtonProps {
  area: 'objectives' | 'surveys';
  deleteRecord: () => PendingRequest;
  onDeleted: () => void;
}

export function EditorDeleteButton({ area, deleteRecord, onDeleted }: EditorDeleteButtonProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const refreshRecords = useSyncRefresh();
  const { runAction } = useAction();

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t(`${area}.deletion.title`),
      message: t(`${area}.deletion.message`),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteRecord().unwrap();
    refreshRecords();
    onDeleted();
    showToast({ message: t(`${area}.deletion.done`) });
  }

  return (
    <IconButton
      variant="header"
      icon="trash-can-outline"
      accessibilityLabel={t(`${area}.deletion.label`)}
      onPress={() => runAction(confirmDeletion)}
    />
  );
}
