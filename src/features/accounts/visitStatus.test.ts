import { buildAccount } from '../../../testing/records';
import { getNoonDaysAgo, STATUS_CONTEXT } from '../../../testing/visitStatus';
import { getVisitStatus } from './visitStatus';

test.each([
  ['A', 10, 'recent'],
  ['A', 11, 'due'],
  ['A', 14, 'due'],
  ['A', 15, 'overdue'],
  ['C', 44, 'recent'],
  ['C', 45, 'due'],
] as const)('a tier %s account visited %d days ago is %s', (tier, dayCount, expected) => {
  const account = buildAccount({ tier, lastVisitAt: getNoonDaysAgo(dayCount) });

  expect(getVisitStatus(account, STATUS_CONTEXT)).toBe(expected);
});

test('an account without a visit is never visited', () => {
  expect(getVisitStatus(buildAccount({ lastVisitAt: null }), STATUS_CONTEXT)).toBe('never');
});

test.each([
  [40, 'planned'],
  [0, 'recent'],
])('a stop of today that was visited %d days ago is %s', (dayCount, expected) => {
  const account = buildAccount({ lastVisitAt: getNoonDaysAgo(dayCount) });

  expect(
    getVisitStatus(account, { ...STATUS_CONTEXT, plannedTodayIds: new Set([account.id]) }),
  ).toBe(expected);
});
