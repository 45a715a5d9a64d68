import { useTranslation } from 'react-i18next';

import { useConfirm, useToast } from '../../components';
import { useErrorMessage } from '../../hooks';
import { useDiscardImportMutation, type ImportJobListItem } from '../../services/generatedApi';

/** Returns a function that asks, discards an unstarted import and resolves to whether it did. */
export function useDiscardImport() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [discardImport] = useDiscardImportMutation();

  return async ({ id, fileName }: Pick<ImportJobListItem, 'id' | 'fileName'>): Promise<boolean> => {
    const isConfirmed = await confirm({
      title: t('imports.discard.title'),
      message: t('imports.discard.message', { fileName }),
      confirmLabel: t('common.actions.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    const { error } = await discardImport({ importId: id });
    if (error) showToast({ tone: 'danger', message: getErrorMessage(error) });
    return !error;
  };
}
