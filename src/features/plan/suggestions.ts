import type { Account } from '../accounts/types';
import { getVisitStatus, type VisitStatusContext } from '../accounts/visitStatus';

const URGENCY_BY_STATUS = { overdue: 0, due: 1, never: 2 };

/** Returns the overdue, due and never visited `accounts`: the user's own first, then by urgency. */
export function suggestAccounts(
  accounts: Account[],
  userId: string,
  context: VisitStatusContext,
): Account[] {
  return accounts
    .flatMap(account => {
      const status = getVisitStatus(account, context);
      if (status === 'recent' || status === 'planned') return [];
      const ownerRank = account.ownerUserId === userId ? 0 : 1;
      return [{ account, ownerRank, urgency: URGENCY_BY_STATUS[status] }];
    })
    .sort(
      (first, second) =>
        first.ownerRank - second.ownerRank ||
        first.urgency - second.urgency ||
        first.account.tier.charCodeAt(0) - second.account.tier.charCodeAt(0),
    )
    .map(({ account }) => account);
}
