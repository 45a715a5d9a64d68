import { useTranslation } from 'react-i18next';
import type { Dimension } from '../../src/features/dashboards/view';

/** Returns a function that names a group, including the group without a distributor or owner. */
export function useGroupName() {
  const { t } = useTranslation();
  return (dimension: Dimension, name: string | null) =>
    name ?? t(dimension === 'rep' ? 'dashboards.noRep' : 'dashboards.noDistributor');
}
