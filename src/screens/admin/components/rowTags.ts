import type { TFunction } from 'i18next';

import type { TagProps } from '../../../components';

export interface RowTag extends TagProps {
  /** The usual state. The table's status column shows it, and a card leaves it out. */
  isDefault?: boolean;
}

export function buildActiveTag(isActive: boolean, t: TFunction): RowTag {
  return isActive
    ? { label: t('admin.active'), tone: 'success', isDefault: true }
    : { label: t('admin.inactive'), icon: 'archive-outline' };
}
