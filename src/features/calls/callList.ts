import type { InsightRead } from '../../services/generatedApi';
import { toPlainDate } from '../../utils/plainDates';
import type { Account } from '../accounts/types';
import { getLastVisitMs, getVisitStatus, type VisitStatusContext } from '../accounts/visitStatus';
import { listDueFollowUps } from './followUps';
import { isConversation, type FollowUp, type PhoneCall } from './types';

const MAX_CALL_LIST_LENGTH = 50;

export type CallReason =
  | { kind: 'followUp'; followUp: FollowUp }
  | { kind: 'insight'; insight: InsightRead }
  /** `lastContactMs` is -Infinity if no visit or conversation is known. */
  | { kind: 'lastContact'; lastContactMs: number };

export interface CallListEntry {
  account: Account;
  reason: CallReason;
}

export interface CallListSources {
  userId: string;
  accounts: readonly Account[];
  calls: readonly PhoneCall[];
  followUps: readonly FollowUp[];
  /** Best first. */
  insights: readonly InsightRead[];
  statusContext: VisitStatusContext;
}

/** Returns the user's calls since local midnight, latest first. */
export function listCallsToday(
  calls: readonly PhoneCall[],
  userId: string,
  startOfTodayMs: number,
): PhoneCall[] {
  return calls
    .filter(call => call.userId === userId && Date.parse(call.calledAt) >= startOfTodayMs)
    .sort((first, second) => Date.parse(second.calledAt) - Date.parse(first.calledAt));
}

/** Returns the accounts whose last visit or conversation is due by their tier, oldest first. */
function listUncontactedAccounts({ userId, accounts, calls, statusContext }: CallListSources) {
  const lastCallMsByAccountId = new Map<string, number>();
  for (const { accountId, calledAt } of calls.filter(call => isConversation(call.outcome))) {
    const previousMs = lastCallMsByAccountId.get(accountId) ?? -Infinity;
    lastCallMsByAccountId.set(accountId, Math.max(previousMs, Date.parse(calledAt)));
  }
  const ownAccounts = accounts.filter(account => account.ownerUserId === userId);
  return (
    (ownAccounts.length > 0 ? ownAccounts : accounts)
      .map(account => {
        const lastCallMs = lastCallMsByAccountId.get(account.id) ?? -Infinity;
        return { account, lastContactMs: Math.max(getLastVisitMs(account), lastCallMs) };
      })
      .filter(({ account, lastContactMs }) => {
        const status = getVisitStatus(account, statusContext, lastContactMs);
        return status !== 'recent' && status !== 'planned';
      })
      // Subtracting equal infinite times gives NaN, which is falsy like 0.
      .sort((first, second) => first.lastContactMs - second.lastContactMs || 0)
  );
}

/**
 * Lists each account to call once, with its strongest reason: a due follow-up, then a next best
 * action, then time since contact. Leaves out archived accounts and those called today.
 */
export function buildCallList(sources: CallListSources): CallListEntry[] {
  const { userId, accounts, calls, followUps, insights } = sources;
  const { startOfTodayMs } = sources.statusContext;
  const unlistedAccounts = new Map(
    accounts.filter(account => !account.archived).map(account => [account.id, account]),
  );
  for (const call of listCallsToday(calls, userId, startOfTodayMs)) {
    unlistedAccounts.delete(call.accountId);
  }

  const entries: CallListEntry[] = [];
  function addEntry(accountId: string, reason: CallReason): void {
    const account = unlistedAccounts.get(accountId);
    if (account) entries.push({ account, reason });
    unlistedAccounts.delete(accountId);
  }
  for (const followUp of listDueFollowUps(followUps, toPlainDate(startOfTodayMs))) {
    addEntry(followUp.accountId, { kind: 'followUp', followUp });
  }
  for (const insight of insights) {
    addEntry(insight.accountId, { kind: 'insight', insight });
  }
  for (const { account, lastContactMs } of listUncontactedAccounts(sources)) {
    addEntry(account.id, { kind: 'lastContact', lastContactMs });
  }
  return entries.slice(0, MAX_CALL_LIST_LENGTH);
}
