import { drillDown, drillUp, getParentView } from './drillDown';
import { resolveDimension, type DashboardView } from './view';

const DEEPEST_VIEW: DashboardView = { marketId: 'm', distributorId: 'd', repId: 'r', tier: 'A' };

test('drilling down goes from market to distributor, rep and account', () => {
  const market = drillDown({}, 'market', 'm');
  const distributor = drillDown(market, 'distributor', 'd');
  const rep = drillDown(distributor, 'rep', 'r');

  expect([market, distributor, rep].map(resolveDimension)).toEqual([
    'distributor',
    'rep',
    'account',
  ]);
});

test('drilling down resets a chosen grouping', () => {
  expect(resolveDimension(drillDown({ groupBy: 'rep' }, 'rep', 'r'))).toBe('account');
});

test('the row without a rep selects unassigned accounts', () => {
  expect(drillDown({}, 'rep', null).repId).toBe('none');
});

test('drilling up to a level removes only the levels below it', () => {
  expect(drillUp(DEEPEST_VIEW, 'market')).toEqual({ marketId: 'm', tier: 'A' });
});

test('drilling up to the top keeps the other filters', () => {
  expect(drillUp(DEEPEST_VIEW, null)).toEqual({ tier: 'A' });
});

test('the parent view lacks only the deepest level', () => {
  expect(getParentView(DEEPEST_VIEW)).toEqual({ marketId: 'm', distributorId: 'd', tier: 'A' });
});

test('a view without a drill-down filter has no parent', () => {
  expect(getParentView({ tier: 'A' })).toBeNull();
});
