import { useTranslation } from 'react-i18next';

import { useConfirm, useToast } from '../../components';
import { useAction, useSyncRefresh } from '../../hooks';
import type { PendingRequest } from '../admin/useAdminAction';

export interface RecordDeletion {
  area: 'documents' | 'objectives' | 'surveys';
  title: string;
  deleteRecord: () => PendingRequest;
  onDeleted: () => void;
}

/** Returns a function that confirms an online deletion, sends it and reports its outcome. */
export function useRecordDeletion() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const refreshRecords = useSyncRefresh();
  const { runAction } = useAction();

  async function confirmDeletion({ area, title, deleteRecord, onDeleted }: RecordDeletion) {
    const isConfirmed = await confirm({
      title: t(`${area}.deletion.title`, { title }),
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

  return (deletion: RecordDeletion) => runAction(() => confirmDeletion(deletion));
}
