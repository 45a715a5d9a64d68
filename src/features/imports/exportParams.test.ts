import { EMPTY_FILTERS } from '../accounts/accountFilters';
import { buildExportParams } from './exportParams';

beforeEach(() => jest.useFakeTimers({ now: new Date(2026, 2, 31, 15) }));
afterEach(() => jest.useRealTimers());

test('the search and filters of the list are passed on', () => {
  const params = buildExportParams('accounts', '30', 'anchor', {
    ...EMPTY_FILTERS,
    tiers: ['A'],
    statuses: ['overdue'],
  });

  expect(params).toMatchObject({ search: 'anchor', tier: ['A'], visitStatus: ['overdue'] });
});

test('a period of 30 days includes today', () => {
  expect(buildExportParams('sales', '30', '', EMPTY_FILTERS).startDate).toBe('2026-03-02');
});

test('visits start at local midnight', () => {
  expect(buildExportParams('visits', '30', '', EMPTY_FILTERS).since).toBe(
    new Date(2026, 2, 2).toISOString(),
  );
});
