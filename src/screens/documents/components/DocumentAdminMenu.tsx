import { useTranslation } from 'react-i18next';

import { ActionMenu, useConfirm, useToast } from '../../../components';
import type { SalesDocument } from '../../../features/documents/documents';
import { useErrorMessage, useSyncRefresh } from '../../../hooks';
import { useAppNavigation } from '../../../navigation';
import { useDeleteDocumentMutation } from '../../../services/generatedApi';

export function DocumentAdminMenu({ document }: { document: SalesDocument }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const refreshRecords = useSyncRefresh();
  const [deleteDocument] = useDeleteDocumentMutation();
  const { id: documentId, title } = document;

  async function confirmAndDelete() {
    const isConfirmed = await confirm({
      title: t('documents.delete.title', { title }),
      message: t('documents.delete.message'),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const { error } = await deleteDocument({ documentId });
    if (error) {
      showToast({ tone: 'danger', message: getErrorMessage(error) });
      return;
    }
    refreshRecords();
    navigation.goBack();
    showToast({ message: t('documents.delete.done') });
  }

  return (
    <ActionMenu
      title={title}
      variant="header"
      actions={[
        {
          label: t('documents.form.editTitle'),
          icon: 'pencil-outline',
          onPress: () => navigation.navigate('DocumentForm', { documentId }),
        },
        {
          label: t('common.actions.delete'),
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: confirmAndDelete,
        },
      ]}
    />
  );
}
