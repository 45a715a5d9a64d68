import type { Coordinates } from '../../platform';
import { computeDistanceM } from '../../utils/geo';
import type { AccountFilters } from './accountFilters';
import { extractDigits, normalizeTerms, type AccountIndex, type IndexEntry } from './accountIndex';
import type { Account } from './types';
import { countDaysSince, getVisitStatus, type VisitStatusContext } from './visitStatus';

export const ACCOUNT_SORTS = ['name', 'distance', 'oldestVisit', 'latestVisit'] as const;
export type AccountSort = (typeof ACCOUNT_SORTS)[number];

/** Keeps a packed key exact in a double for up to 2 ** 19 accounts. */
const MAX_SORT_KEY = 2 ** 33;
const PHONE_QUERY_PATTERN = /^[\d\s()+.-]+$/;

export interface AccountSearch {
  query: string;
  filters: AccountFilters;
  sort: AccountSort;
  /** Without a position, the distance sort falls back to name order. */
  position: Coordinates | null;
  statusContext: VisitStatusContext;
  /** Accounts that match `query` by data outside the index. */
  additionalMatchIds?: ReadonlySet<string>;
}

type Predicate = (entry: IndexEntry) => boolean;

function createQueryPredicate({ query, additionalMatchIds }: AccountSearch): Predicate {
  const terms = normalizeTerms(query)
    .split(/[\s,]+/)
    .filter(Boolean);
  if (terms.length === 0) return () => true;
  const phoneDigits = PHONE_QUERY_PATTERN.test(query) ? extractDigits(query) : '';
  return ({ id, text }) =>
    terms.every(term => text.includes(term)) ||
    (phoneDigits !== '' && text.includes(phoneDigits)) ||
    additionalMatchIds?.has(id) === true;
}

function allowsValue(selected: readonly (string | null)[], value: string | null): boolean {
  return selected.length === 0 || selected.includes(value);
}

function allowsAnyValue(selected: readonly string[], values: readonly string[]): boolean {
  return selected.length === 0 || values.some(value => selected.includes(value));
}

function createFilterPredicate({ filters, statusContext }: AccountSearch): Predicate {
  const { notVisitedDays, statuses } = filters;
  return entry =>
    entry.archived === filters.isArchived &&
    allowsValue(filters.marketIds, entry.marketId) &&
    allowsValue(filters.channels, entry.channel) &&
    allowsValue(filters.tiers, entry.tier) &&
    allowsValue(filters.ownerIds, entry.ownerUserId) &&
    allowsAnyValue(filters.distributorIds, entry.distributorIds) &&
    allowsAnyValue(filters.supplierIds, entry.supplierIds) &&
    (notVisitedDays === null ||
      countDaysSince(entry.lastVisitMs, statusContext.startOfTodayMs) >= notVisitedDays) &&
    (statuses.length === 0 ||
      statuses.includes(getVisitStatus(entry, statusContext, entry.lastVisitMs)));
}

/**
 * Sorts by a key from 0 to `MAX_SORT_KEY`, rounded to an integer; ties keep their order. Packing
 * each key with its index lets the engine sort numbers natively, without a comparator.
 */
function sortByKey(entries: IndexEntry[], getKey: (entry: IndexEntry) => number): IndexEntry[] {
  const entryCount = entries.length;
  const packedKeys = new Float64Array(entryCount);
  entries.forEach((entry, index) => {
    packedKeys[index] = Math.round(getKey(entry)) * entryCount + index;
  });
  packedKeys.sort();
  return entries.map((_, index) => entries[packedKeys[index] % entryCount]);
}

function getLastVisitSeconds({ lastVisitMs }: IndexEntry): number {
  return Math.max(0, lastVisitMs / 1000);
}

function sortEntries(entries: IndexEntry[], { sort, position }: AccountSearch): IndexEntry[] {
  if (sort === 'oldestVisit') return sortByKey(entries, getLastVisitSeconds);
  if (sort === 'latestVisit')
    return sortByKey(entries, entry => MAX_SORT_KEY - getLastVisitSeconds(entry));
  if (sort === 'distance' && position) {
    return sortByKey(entries, entry => computeDistanceM(position, entry));
  }
  return entries;
}

export function searchAccounts(index: AccountIndex, search: AccountSearch): Account[] {
  const matchesFilters = createFilterPredicate(search);
  const matchesQuery = createQueryPredicate(search);
  const matches = index.filter(entry => matchesFilters(entry) && matchesQuery(entry));
  return sortEntries(matches, search).map(entry => entry.account);
}
