import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../../components';
import { CHANNELS, TIERS } from '../../../features/accounts/types';
import { listCategoryOptions } from '../../../features/catalog/categories';
import { UNASSIGNED, type DashboardFilters } from '../../../features/dashboards/view';
import { SHELF_SECTIONS } from '../../../features/shelf/types';
import { useRecords } from '../../../hooks';

export type FilterName = Exclude<
  keyof DashboardFilters,
  'range' | 'startDate' | 'endDate' | 'caseUnit'
>;

export interface FilterField {
  label: string;
  emptyLabel: string;
  options: Option[];
}

function sortOptions(options: Option[]): Option[] {
  return options.sort((left, right) => left.label.localeCompare(right.label));
}

function listOptions(records: readonly { id: string; name: string }[]): Option[] {
  return sortOptions(records.map(({ id, name }) => ({ value: id, label: name })));
}

/** Returns each filter's labels and choices. The supplier and category narrow the brands. */
export function useFilterFields({
  supplierId,
  category,
}: DashboardFilters): Record<FilterName, FilterField> {
  const { t } = useTranslation();
  const products = useRecords('products');
  const brandOptions = useMemo(() => {
    const brands = products
      .filter(product => !supplierId || product.supplierId === supplierId)
      .filter(product => !category || product.category === category)
      .map(product => product.brand);
    return sortOptions([...new Set(brands)].map(brand => ({ value: brand, label: brand })));
  }, [products, supplierId, category]);

  return {
    marketId: {
      label: t('dashboards.dimensions.market'),
      emptyLabel: t('common.allMarkets'),
      options: listOptions(useRecords('markets')),
    },
    supplierId: {
      label: t('dashboards.filters.supplier'),
      emptyLabel: t('dashboards.filters.allSuppliers'),
      options: listOptions(useRecords('suppliers')),
    },
    distributorId: {
      label: t('dashboards.dimensions.distributor'),
      emptyLabel: t('dashboards.filters.allDistributors'),
      options: [
        ...listOptions(useRecords('distributors')),
        { value: UNASSIGNED, label: t('dashboards.noDistributor') },
      ],
    },
    repId: {
      label: t('dashboards.dimensions.rep'),
      emptyLabel: t('dashboards.filters.allReps'),
      options: [
        ...listOptions(useRecords('users')),
        { value: UNASSIGNED, label: t('dashboards.noRep') },
      ],
    },
    channel: {
      label: t('dashboards.filters.channel'),
      emptyLabel: t('dashboards.filters.allChannels'),
      options: CHANNELS.map(value => ({ value, label: t(`common.channels.${value}`) })),
    },
    tier: {
      label: t('dashboards.filters.tier'),
      emptyLabel: t('dashboards.filters.allTiers'),
      options: TIERS.map(value => ({ value, label: t('common.tier', { tier: value }) })),
    },
    category: {
      label: t('dashboards.filters.category'),
      emptyLabel: t('dashboards.filters.allCategories'),
      options: listCategoryOptions(t),
    },
    brand: {
      label: t('dashboards.filters.brand'),
      emptyLabel: t('dashboards.filters.allBrands'),
      options: brandOptions,
    },
    section: {
      label: t('dashboards.filters.section'),
      emptyLabel: t('dashboards.filters.allSections'),
      options: SHELF_SECTIONS.map(value => ({ value, label: t(`shelf.sections.${value}`) })),
    },
  };
}
