import { dateRangeSchema } from './dateRangeSchema';
import { buildReportQuery, buildSalesView, resolveDates, resolveDimension } from './view';
import { parseView } from './viewSchema';

const MARKET_ID = '00000000-0000-4000-8000-000000000003';
const SUNDAY = '2024-03-31';

test.each([
  ['thisWeek', '2024-03-25', SUNDAY],
  ['last30Days', '2024-03-02', SUNDAY],
  ['last90Days', '2024-01-02', SUNDAY],
  ['thisMonth', '2024-03-01', SUNDAY],
  ['lastMonth', '2024-02-01', '2024-02-29'],
  ['yearToDate', '2024-01-01', SUNDAY],
  ['last12Months', '2023-04-01', SUNDAY],
] as const)('on Sunday 31 March 2024, %s runs from %s to %s', (range, startDate, endDate) => {
  expect(resolveDates({ range }, SUNDAY)).toEqual({ startDate, endDate });
});

test('a custom range without its dates falls back to the last 12 months', () => {
  expect(resolveDates({ range: 'custom' }, SUNDAY).startDate).toBe('2023-04-01');
});

test('parseView drops invalid and unknown fields and keeps the rest', () => {
  const params = { report: 'payroll', marketId: MARKET_ID, tier: 'Z', screen: 'Home' };

  expect(parseView(params)).toEqual({ marketId: MARKET_ID });
});

test('recent sales open in the default range', () => {
  expect(buildSalesView('2023-04-01', SUNDAY)).toEqual({ report: 'sales' });
});

test('older sales open in the 12 months that end with them', () => {
  expect(buildSalesView('2022-10-31', SUNDAY)).toMatchObject({
    range: 'custom',
    startDate: '2021-11-01',
    endDate: '2022-10-31',
  });
});

test('the Team report starts with reps', () => {
  expect(resolveDimension({ report: 'team' })).toBe('rep');
});

test('case equivalents apply only while the category is beer', () => {
  const view = { caseUnit: 'beer_equivalent' } as const;

  expect(buildReportQuery({ ...view, category: 'beer' }, SUNDAY).caseUnit).toBe('beer_equivalent');
  expect(buildReportQuery({ ...view, category: 'wine' }, SUNDAY).caseUnit).toBe('nine_litre');
});

test.each([
  ['2024-03-30', 'dashboards.dates.endBeforeStart'],
  ['2029-03-31', 'dashboards.dates.tooLong'],
])('a range from 31 March 2024 to %s is refused', (endDate, message) => {
  const { error } = dateRangeSchema.safeParse({ startDate: SUNDAY, endDate });

  expect(error?.issues).toMatchObject([{ message }]);
});
