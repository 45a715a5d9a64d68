import { useTranslation } from 'react-i18next';

import { ActionMenu } from '../../../components';
import type { SalesDocument } from '../../../features/documents/documents';
import { useAppNavigation } from '../../../navigation';
import { useDeleteDocumentMutation } from '../../../services/generatedApi';
import { useRecordDeletion } from '../../editors/useRecordDeletion';

export function DocumentAdminMenu({ document }: { document: SalesDocument }) {
  const { id: documentId, title } = document;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const startDeletion = useRecordDeletion();
  const [deleteDocument] = useDeleteDocumentMutation();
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
          onPress: () =>
            startDeletion({
              area: 'documents',
              title,
              deleteRecord: () => deleteDocument({ documentId }),
              onDeleted: navigation.goBack,
            }),
        },
      ]}
    />
  );
}
