import {
  addDays,
  DAYS_PER_WEEK,
  listSevenDays,
  toPlainDate,
  type PlainDate,
} from '../../utils/plainDates';
import type { Account } from '../accounts/types';
import { getVisitStatus, type VisitStatusContext } from '../accounts/visitStatus';
import { getDayStops, listUpcomingStops, type Plan } from './stops';

const URGENCY_BY_STATUS = { overdue: 0, due: 1, never: 2 };

/**
 * Returns, by account id, the date of a stop missed in the seven days before `today`, unless the
 * account has been visited or planned again since.
 */
export function findMissedDates(plan: Plan, today: PlainDate): Map<string, PlainDate> {
  const missedStops = listSevenDays(addDays(today, -DAYS_PER_WEEK))
    .flatMap(date => getDayStops(plan, date))
    .filter(({ account, date }) => !account.lastVisitAt || toPlainDate(account.lastVisitAt) < date)
    .filter(stop => listUpcomingStops(plan, stop.accountId, today).length === 0);
  return new Map(missedStops.map(stop => [stop.accountId, stop.date]));
}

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
