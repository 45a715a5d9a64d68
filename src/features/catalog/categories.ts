import type { TFunction } from 'i18next';

import type { Category } from '../../services/generatedApi';

export const CATEGORIES = [
  'spirits',
  'wine',
  'beer',
  'rtd',
  'non_alc',
] as const satisfies Category[];

export function listCategoryOptions(t: TFunction) {
  return CATEGORIES.map(value => ({ value, label: t(`common.categories.${value}`) }));
}
