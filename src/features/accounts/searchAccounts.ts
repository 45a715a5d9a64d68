import type { Coordinates } from '../../platform';
import { computeDistanceM } from '../../utils/geo';
import type { AccountFilters } from './accountFilters';
import { extractDigits, normalizeTerms, type AccountIndex, type IndexEntry } from './accountIndex';
import type { Account } from './types';
import { countDaysSince, getVisitStatus, type VisitStatusContext } from './visitStatus';

export const ACCOUNT_SORTS = ['name', 'distance', 'oldestVisit', 'latestVisit'] as const;
export type AccountSort = (typeof ACCOUNT_SORTS)[number];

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

function createQueryPredicate(
  index: AccountIndex,
  { query, additionalMatchIds }: AccountSearch,
): Predicate {
  const terms = normalizeTerms(query)
    .split(/[\s,]+/)
    .filter(Boolean);
  if (terms.length === 0) return () => true;
  const phoneDigits = PHONE_QUERY_PATTERN.test(query) ? extractDigits(query) : '';
  return ({ account, text }) => {
    const contactText = index.contactTextByAccountId.get(account.id) ?? '';
    return (
      terms.every(term => text.includes(term) || contactText.includes(term)) ||
      (phoneDigits !== '' && contactText.includes(phoneDigits)) ||
      additionalMatchIds?.has(account.id) === true
    );
  };
}

function allowsValue(selected: readonly (string | null)[], value: string | null): boolean {
  return selected.length === 0 || selected.includes(value);
}

function allowsAnyValue(selected: readonly string[], values: readonly string[]): boolean {
  return selected.length === 0 || values.some(value => selected.includes(value));
}

function createFilterPredicate({ filters, statusContext }: AccountSearch): Predicate {
  const { notVisitedDays, statuses } = filters;
  return ({ account, lastVisitMs }) =>
    account.archived === filters.isArchived &&
    allowsValue(filters.marketIds, account.marketId) &&
    allowsValue(filters.channels, account.channel) &&
    allowsValue(filters.tiers, account.tier) &&
    allowsValue(filters.ownerIds, account.ownerUserId) &&
    allowsAnyValue(filters.distributorIds, account.distributorIds) &&
    allowsAnyValue(filters.supplierIds, account.supplierIds) &&
    (notVisitedDays === null ||
      countDaysSince(lastVisitMs, statusContext.startOfTodayMs) >= notVisitedDays) &&
    (statuses.length === 0 ||
      statuses.includes(getVisitStatus(account, statusContext, lastVisitMs)));
}

/** Computes each key once. Entries with equal keys keep their order. */
function sortByKey(entries: IndexEntry[], getKey: (entry: IndexEntry) => number): IndexEntry[] {
  const keys = Float64Array.from(entries.map(getKey));
  // Subtracting equal infinite keys gives NaN, which is falsy like 0.
  return entries
    .map((_, index) => index)
    .sort((first, second) => keys[first] - keys[second] || first - second)
    .map(index => entries[index]);
}

function sortEntries(entries: IndexEntry[], { sort, position }: AccountSearch): IndexEntry[] {
  if (sort === 'oldestVisit') return sortByKey(entries, entry => entry.lastVisitMs);
  if (sort === 'latestVisit') return sortByKey(entries, entry => -entry.lastVisitMs);
  if (sort === 'distance' && position) {
    return sortByKey(entries, entry => computeDistanceM(position, entry.account));
  }
  return entries;
}

export function searchAccounts(index: AccountIndex, search: AccountSearch): Account[] {
  const matchesFilters = createFilterPredicate(search);
  const matchesQuery = createQueryPredicate(index, search);
  const matches = index.entries.filter(entry => matchesFilters(entry) && matchesQuery(entry));
  return sortEntries(matches, search).map(entry => entry.account);
}
