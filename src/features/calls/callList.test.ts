import { buildAccount, buildFollowUp, buildPhoneCall, USER_ID } from '../../../testing/records';
import type { InsightRead } from '../../services/generatedApi';
import { buildCallList, type CallListSources } from './callList';

const START_OF_TODAY_MS = new Date(2030, 4, 1).getTime();

const getDaysAgo = (dayCount: number) =>
  new Date(START_OF_TODAY_MS + (0.5 - dayCount) * 86_400_000).toISOString();

function listEntries(sources: Partial<CallListSources>) {
  return buildCallList({
    userId: USER_ID,
    accounts: [],
    calls: [],
    followUps: [],
    insights: [],
    statusContext: {
      startOfTodayMs: START_OF_TODAY_MS,
      intervalDaysByTier: { A: 14, B: 30, C: 60 },
      plannedTodayIds: new Set(),
    },
    ...sources,
  }).map(({ account, reason }) => `${account.name}: ${reason.kind}`);
}

test('follow-ups come before insights, and insights before time since contact', () => {
  const accounts = ['A', 'B', 'C'].map(name => buildAccount({ name }));

  const entries = listEntries({
    accounts,
    followUps: [buildFollowUp({ accountId: accounts[2].id, dueDate: '2030-05-01' })],
    insights: [{ accountId: accounts[1].id } as InsightRead],
  });

  expect(entries).toEqual(['C: followUp', 'B: insight', 'A: lastContact']);
});

test('a future follow-up is not listed', () => {
  const account = buildAccount({ lastVisitAt: getDaysAgo(1) });
  const followUps = [buildFollowUp({ accountId: account.id, dueDate: '2030-05-02' })];

  expect(listEntries({ accounts: [account], followUps })).toEqual([]);
});

test('the longest time since contact comes first', () => {
  const accounts = [20, 40].map(days =>
    buildAccount({ name: `${days}`, lastVisitAt: getDaysAgo(days) }),
  );

  expect(listEntries({ accounts })).toEqual(['40: lastContact', '20: lastContact']);
});

test.each([
  ['connected', 0],
  ['voicemail', 1],
] as const)('a recent call with outcome %s leaves %i entries', (outcome, expectedCount) => {
  const account = buildAccount();
  const calls = [buildPhoneCall({ accountId: account.id, outcome, calledAt: getDaysAgo(2) })];

  expect(listEntries({ accounts: [account], calls })).toHaveLength(expectedCount);
});

test('an account that was tried today is not listed', () => {
  const account = buildAccount();
  const calls = [
    buildPhoneCall({ accountId: account.id, outcome: 'no_answer', calledAt: getDaysAgo(0) }),
  ];

  expect(listEntries({ accounts: [account], calls })).toEqual([]);
});

test('an archived account is not listed', () => {
  expect(listEntries({ accounts: [buildAccount({ archived: true })] })).toEqual([]);
});
