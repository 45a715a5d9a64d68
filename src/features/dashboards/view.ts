import moment from 'moment';
import type { GetOverviewReportApiArg } from '../../services/generatedApi';
import { toPlainDate } from '../../utils/plainDates';
import type { DashboardFilters, DashboardView } from './viewSchema';

export const REPORT_NAMES = ['overview', 'sales', 'shelf', 'execution', 'team'] as const;
export const DIMENSIONS = ['market', 'distributor', 'rep', 'account'] as const;
export const RANGE_NAMES = [
  'thisWeek',
  'last30Days',
  'last90Days',
  'thisMonth',
  'lastMonth',
  'yearToDate',
  'last12Months',
  'custom',
] as const;
export const CASE_UNITS = ['nine_litre', 'beer_equivalent'] as const;

/** The filter value that selects accounts without a distributor or without an owner. */
export const UNASSIGNED = 'none';

const DATE_FORMAT = 'YYYY-MM-DD';

export type ReportName = (typeof REPORT_NAMES)[number];
export type Dimension = (typeof DIMENSIONS)[number];
export type RangeName = (typeof RANGE_NAMES)[number];
export type { DashboardFilters, DashboardView };
export type ReportQuery = GetOverviewReportApiArg;

export const DEFAULT_REPORT: ReportName = 'overview';
export const DEFAULT_RANGE: RangeName = 'last12Months';

function getRangeBounds(range: Exclude<RangeName, 'custom'>, today: string) {
  const date = () => moment(today, DATE_FORMAT);
  switch (range) {
    case 'thisWeek':
      return [date().startOf('isoWeek'), date()];
    case 'last30Days':
      return [date().subtract(29, 'days'), date()];
    case 'last90Days':
      return [date().subtract(89, 'days'), date()];
    case 'thisMonth':
      return [date().startOf('month'), date()];
    case 'lastMonth':
      return [date().subtract(1, 'month').startOf('month'), date().date(0)];
    case 'yearToDate':
      return [date().startOf('year'), date()];
    case 'last12Months':
      return [date().subtract(11, 'months').startOf('month'), date()];
  }
}

export function getToday(): string {
  return toPlainDate(Date.now());
}

/** Returns the inclusive dates of the range in `filters`, counted back from `today`. */
export function resolveDates(filters: DashboardFilters, today: string) {
  const { range = DEFAULT_RANGE, startDate, endDate } = filters;
  if (range === 'custom' && startDate && endDate) {
    return { startDate, endDate };
  }
  const [start, end] = getRangeBounds(range === 'custom' ? 'last12Months' : range, today);
  return { startDate: start.format(DATE_FORMAT), endDate: end.format(DATE_FORMAT) };
}

/** Returns the filters for the 12 months that end on `endDate`. */
export function buildYearEndingOn(endDate: string): DashboardFilters {
  return { range: 'custom', ...resolveDates({ range: 'last12Months' }, endDate) };
}

/** Returns the Sales report for a range that includes `saleDate`: the default, if it does. */
export function buildSalesView(saleDate: string | null, today: string): DashboardView {
  const isBeforeDefaultRange = saleDate !== null && saleDate < resolveDates({}, today).startDate;
  return { report: 'sales', ...(isBeforeDefaultRange && buildYearEndingOn(saleDate)) };
}

/** Returns the chosen grouping, or else the level below the deepest drill-down filter. */
export function resolveDimension(view: DashboardView): Dimension {
  if (view.groupBy) {
    return view.groupBy;
  }
  if (view.repId) {
    return 'account';
  }
  if (view.distributorId || view.report === 'team') {
    return 'rep';
  }
  return view.marketId ? 'distributor' : 'market';
}

/** Case equivalents apply only to beer. */
export function resolveCaseUnit({ category, caseUnit }: DashboardFilters) {
  return category === 'beer' && caseUnit ? caseUnit : 'nine_litre';
}

export function buildReportQuery(view: DashboardView, today: string): ReportQuery {
  return {
    ...resolveDates(view, today),
    groupBy: resolveDimension(view),
    marketId: view.marketId,
    supplierId: view.supplierId,
    distributorId: view.distributorId,
    repId: view.repId,
    channel: view.channel,
    tier: view.tier,
    category: view.category,
    brand: view.brand,
    section: view.section,
    caseUnit: resolveCaseUnit(view),
  };
}

/** Returns `view` without its undefined fields, which a URL would spell out. */
export function omitUnsetFields<View extends DashboardView>(view: View): View {
  return Object.fromEntries(
    Object.entries(view).filter(([, value]) => value !== undefined),
  ) as View;
}
