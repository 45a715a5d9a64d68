import { useTranslation } from 'react-i18next';

import type { Option } from '../../../components';
import type { AccountFilters } from '../../../features/accounts/accountFilters';
import { CHANNELS, TIERS } from '../../../features/accounts/types';
import { VISIT_STATUSES } from '../../../features/accounts/visitStatus';
import { useRecordOptions } from '../../../hooks';

export type ListFilterName = Exclude<keyof AccountFilters, 'notVisitedDays' | 'isArchived'>;

export interface ListFilter {
  name: ListFilterName;
  label: string;
  options: Option[];
}

/** Returns the label and options of each filter that holds a list of values. */
export function useListFilters(filters: AccountFilters): ListFilter[] {
  const { t } = useTranslation();
  const markets = useRecordOptions('markets', filters.marketIds);
  const distributors = useRecordOptions('distributors', filters.distributorIds);
  const suppliers = useRecordOptions('suppliers', filters.supplierIds);
  const owners = useRecordOptions('users', filters.ownerIds);
  const statuses = VISIT_STATUSES.map(value => ({ value, label: t(`accounts.status.${value}`) }));
  const tiers = TIERS.map(value => ({ value, label: t('common.tier', { tier: value }) }));
  const channels = CHANNELS.map(value => ({ value, label: t(`common.channels.${value}`) }));
  return [
    { name: 'statuses', label: t('accounts.filters.status'), options: statuses },
    { name: 'tiers', label: t('accounts.fields.tier'), options: tiers },
    { name: 'channels', label: t('accounts.fields.channel'), options: channels },
    { name: 'marketIds', label: t('accounts.fields.market'), options: markets },
    { name: 'distributorIds', label: t('accounts.filters.distributor'), options: distributors },
    { name: 'supplierIds', label: t('accounts.filters.supplier'), options: suppliers },
    { name: 'ownerIds', label: t('accounts.fields.owner'), options: owners },
  ];
}
