import { weakMapMemoize } from '@reduxjs/toolkit';

import { normalizeSearchText } from '../../utils/normalizeSearchText';
import type { Account, Contact } from './types';
import { getLastVisitMs } from './visitStatus';

export interface IndexEntry {
  account: Account;
  name: string;
  /** The normalized name and address. */
  text: string;
  lastVisitMs: number;
}

export interface AccountIndex {
  /** Sorted by name. */
  entries: readonly IndexEntry[];
  /** For each entry, the normalized names and phone digits of the account's contacts. */
contactTexts: readonly string[];
}

/** Also drops apostrophes and periods, so that "joes" matches "Joe's". */
export function normalizeTerms(text: string): string {
  return normalizeSearchText(text).replace(/['’.]/g, '');
}

export function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

// Records are immutable, so an edit normalizes only the record that changed.
const createEntry = weakMapMemoize((account: Account): IndexEntry => {
  const name = normalizeTerms(account.name);
  const text = `${name} ${normalizeTerms(account.address)}`;
  return { account, name, text, lastVisitMs: getLastVisitMs(account) };
});

function compareNames(first: IndexEntry, second: IndexEntry): number {
  if (first.name !== second.name) return first.name < second.name ? -1 : 1;
  return first.text < second.text ? -1 : 1;
}

const buildEntries = weakMapMemoize((accounts: readonly Account[]) =>
  accounts.map(account => createEntry(account)).sort(compareNames),
);

const buildContactText = weakMapMemoize((contacts: readonly Contact[]) => {
  const textByAccountId = new Map<string, string>();
  for (const { accountId, name, phone } of contacts) {
    const text = `${normalizeTerms(name)} ${extractDigits(phone ?? '')} `;
    textByAccountId.set(accountId, (textByAccountId.get(accountId) ?? '') + text);
  }
  return textByAccountId;
});

/** Returns the search index, memoized by the identity of `accounts` and `contacts`. */
export const getAccountIndex = weakMapMemoize(
  (accounts: readonly Account[], contacts: readonly Contact[]): AccountIndex => {
 const entries = buildEntries(accounts);
 const textByAccountId = buildContactText(contacts);
 return { entries, contactTexts: entries.map(entry => textByAccountId.get(entry.account.id) ?? '') };
},
);
