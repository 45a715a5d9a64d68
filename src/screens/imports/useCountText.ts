import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n';
import type { imports } from '../../i18n/en/imports';

type RemovePluralSuffix<Key> = Key extends `${infer Stem}_other` ? Stem : never;
type CountKey = RemovePluralSuffix<keyof typeof imports.counts>;

/** Returns a function for the texts under `imports.counts`, which hold a formatted number. */
export function useCountText(): (key: CountKey, count: number) => string {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (key, count) => t(`imports.counts.${key}`, { count, formattedCount: formatNumber(count) });
}
