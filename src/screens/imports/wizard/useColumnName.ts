import { useTranslation } from 'react-i18next';

import type { FileProfile } from '../../../services/generatedApi';

/** Returns a function that names a column by its header, or by its position without one. */
export function useColumnName(profile: FileProfile | null): (columnIndex: number) => string {
  const { t } = useTranslation();
  return columnIndex =>
    profile?.columns[columnIndex]?.header ??
    t('imports.columns.unnamed', { position: columnIndex + 1 });
}
