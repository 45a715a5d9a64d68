import { weakMapMemoize } from '@reduxjs/toolkit';

import { normalizeSearchText } from '../../utils/normalizeSearchText';
import type { Account, Contact } from './types';
import { getLastVisitMs } from './visitStatus';

interface NormalizedAccount {
  account: Account;
  name: string;
  /** The normalized name and address. */
  text: string;
  lastVisitMs: number;
}

export type IndexEntry = Readonly<ReturnType<typeof createEntry>>;

/** Sorted by name. */
export type AccountIndex = readonly IndexEntry[];

/** Also drops apostrophes and periods, so that "joes" matches "Joe's". */
export function normalizeTerms(text: string): string {
  return normalizeSearchText(text).replace(/['’.]/g, '');
}

export function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

// Records are immutable, so an edit normalizes only the record that changed.
const normalizeAccount = weakMapMemoize((account: Account): NormalizedAccount => {
  const name = normalizeTerms(account.name);
  const text = `${name} ${normalizeTerms(account.address)}`;
  return { account, name, text, lastVisitMs: getLastVisitMs(account) };
});

function compareNames(first: NormalizedAccount, second: NormalizedAccount): number {
  if (first.name !== second.name) return first.name < second.name ? -1 : 1;
  return first.text < second.text ? -1 : 1;
}

const sortAccounts = weakMapMemoize((accounts: readonly Account[]) =>
  accounts.map(account => normalizeAccount(account)).sort(compareNames),
);

const buildContactText = weakMapMemoize((contacts: readonly Contact[]) => {
  const textByAccountId = new Map<string, string>();
  for (const { accountId, name, phone } of contacts) {
    const text = `${normalizeTerms(name)} ${extractDigits(phone ?? '')} `;
    textByAccountId.set(accountId, (textByAccountId.get(accountId) ?? '') + text);
  }
  return textByAccountId;
});

/**
 * Copies what a search reads. Entries are allocated in index order, so a scan reads memory
 * sequentially instead of following a pointer to each account.
 */
function createEntry({ account, text, lastVisitMs }: NormalizedAccount, contactText = '') {
  const {
    id,
    archived,
    marketId,
    channel,
    tier,
    ownerUserId,
    distributorIds,
    supplierIds,
    lastVisitAt,
    lat,
    lng,
  } = account;
  return {
    account,
    id,
    archived,
    marketId,
    channel,
    tier,
    ownerUserId,
    distributorIds,
    supplierIds,
    lastVisitAt,
    lastVisitMs,
    lat,
    lng,
    /** The normalized name, address, contact names and phone digits. */
    text: [text, contactText].join(' '),
  };
}

const getEntry = weakMapMemoize(createEntry);

/** Returns the search index, memoized by the identity of `accounts` and `contacts`. */
export const getAccountIndex = weakMapMemoize(
  (accounts: readonly Account[], contacts: readonly Contact[]): AccountIndex => {
    const textByAccountId = buildContactText(contacts);
    return sortAccounts(accounts).map(normalized =>
      getEntry(normalized, textByAccountId.get(normalized.account.id)),
    );
  },
);
