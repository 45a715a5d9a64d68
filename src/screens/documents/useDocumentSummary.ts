import { useTranslation } from 'react-i18next';

import { isPdf, type SalesDocument } from '../../features/documents/documents';
import { useRecord } from '../../hooks';
import { useFormatters } from '../../i18n';

/** Returns, for example, "Solano Spirits · 5 pages · 1.2 MB". */
export function useDocumentSummary(document: SalesDocument): string {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const supplier = useRecord('suppliers', document.supplierId);
  const length = isPdf(document)
    ? t('documents.pageCount', { count: document.pageCount })
    : t('documents.image');
  return [supplier?.name, length, formatFileSize(document.sizeBytes)].filter(Boolean).join(' · ');
}
