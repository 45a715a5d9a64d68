import { buildStop } from '../../../testing/plan';
import { buildAccount, USER_ID } from '../../../testing/records';
import { getNoonDaysAgo } from '../../../testing/visitStatus';
import { addDays, toPlainDate } from '../../utils/plainDates';
import type { VisitStatusContext } from '../accounts/visitStatus';
import { findMissedDates, suggestAccounts } from './suggestions';

const today = toPlainDate(Date.now());
const twoDaysAgo = addDays(today, -2);

describe('findMissedDates', () => {
  const buildPastStop = (lastVisitAt: string | null) => ({
    ...buildStop({ lastVisitAt }),
    date: twoDaysAgo,
  });

  test('returns a past stop whose account was last visited before it', () => {
    const stop = buildPastStop(getNoonDaysAgo(10));

    expect(findMissedDates({ [twoDaysAgo]: [stop] }, today).get(stop.accountId)).toBe(twoDaysAgo);
  });

  test('omits an account that was visited since', () => {
    const stop = buildPastStop(getNoonDaysAgo(1));

    expect(findMissedDates({ [twoDaysAgo]: [stop] }, today).size).toBe(0);
  });

  test('omits an account that is planned again', () => {
    const stop = buildPastStop(null);
    const plan = { [twoDaysAgo]: [stop], [today]: [{ ...stop, date: today }] };

    expect(findMissedDates(plan, today).size).toBe(0);
  });
});

describe('suggestAccounts', () => {
  const context: VisitStatusContext = {
    startOfTodayMs: new Date().setHours(0, 0, 0, 0),
    intervalDaysByTier: { A: 14, B: 30, C: 60 },
    plannedTodayIds: new Set(),
  };
  const overdue = buildAccount({ lastVisitAt: getNoonDaysAgo(20) });
  const neverVisited = buildAccount();

  test('omits a recently visited account', () => {
    const recent = buildAccount({ lastVisitAt: getNoonDaysAgo(1) });

    expect(suggestAccounts([recent], USER_ID, context)).toEqual([]);
  });

  test('puts an overdue account before one that was never visited', () => {
    expect(suggestAccounts([neverVisited, overdue], USER_ID, context)).toEqual([
      overdue,
      neverVisited,
    ]);
  });

  test("puts the user's own account before another rep's", () => {
    const foreign = { ...overdue, ownerUserId: 'another-rep' };

    expect(suggestAccounts([foreign, neverVisited], USER_ID, context)).toEqual([
      neverVisited,
      foreign,
    ]);
  });
});
