import moment from 'moment';

import type {
  ExportAccountsApiArg,
  ExportSalesApiArg,
  ExportVisitsApiArg,
} from '../../services/generatedApi';
import type { AccountFilters } from '../accounts/accountFilters';

export const EXPORT_KINDS = ['accounts', 'visits', 'sales'] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

/** Days up to and including today. */
export const EXPORT_PERIODS = ['30', '90', '365', 'all'] as const;
export type ExportPeriod = (typeof EXPORT_PERIODS)[number];

export type ExportParams = Omit<
  ExportAccountsApiArg & ExportVisitsApiArg & ExportSalesApiArg,
  'format'
>;

/** Returns the parameters under which the server selects the accounts that the list shows. */
export function buildExportParams(
  kind: ExportKind,
  period: ExportPeriod,
  search: string,
  filters: AccountFilters,
): ExportParams {
  const dayStart = moment().startOf('day');
  const params: ExportParams = {
    search,
    marketId: filters.marketIds,
    distributorId: filters.distributorIds,
    supplierId: filters.supplierIds,
    ownerUserId: filters.ownerIds,
    channel: filters.channels,
    tier: filters.tiers,
    visitStatus: filters.statuses,
    notVisitedDays: filters.notVisitedDays ?? undefined,
    archived: filters.isArchived,
    dayStart: dayStart.format(),
  };
  if (kind === 'accounts' || period === 'all') return params;
  const periodStart = dayStart.clone().subtract(Number(period) - 1, 'days');
  return kind === 'visits'
    ? { ...params, since: periodStart.toISOString() }
    : { ...params, startDate: periodStart.format('YYYY-MM-DD') };
}
