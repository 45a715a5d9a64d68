import { buildAccount } from '../../../testing/records';
import { getNoonDaysAgo, STATUS_CONTEXT } from '../../../testing/visitStatus';
import { AccountClusters } from './AccountClusters';
import { createRegionAround } from './regions';

const WIDTH_DP = 390;
const CENTER = { lat: 41.6, lng: -93.6 };
const CITY_REGION = createRegionAround(CENTER, 0.3);

const unvisited = buildAccount(CENTER);
const neighbor = buildAccount({ ...CENTER, lng: -93.601, lastVisitAt: getNoonDaysAgo(40) });

function getOnlyCluster(clusters: AccountClusters) {
  const [item] = clusters.getItems(CITY_REGION, WIDTH_DP);
  if (item.kind !== 'cluster') throw new Error(`Expected a cluster, got ${item.kind}`);
  return item;
}

test('nearby accounts form one cluster that counts their statuses', () => {
  const clusters = new AccountClusters([unvisited, neighbor], STATUS_CONTEXT);

  expect(clusters.getItems(CITY_REGION, WIDTH_DP)).toMatchObject([
    { accountCount: 2, statusCounts: { never: 1, overdue: 1, recent: 0 } },
  ]);
});

test('a cluster splits into pins at its expansion span', () => {
  const clusters = new AccountClusters([unvisited, neighbor], STATUS_CONTEXT);
  const spanDegrees = clusters.getExpansionSpan(getOnlyCluster(clusters).clusterId, WIDTH_DP);

  const items = clusters.getItems(createRegionAround(CENTER, Number(spanDegrees)), WIDTH_DP);

  expect(items.map(item => item.kind)).toEqual(['account', 'account']);
});

test('accounts at the same coordinates have no expansion span', () => {
  const clusters = new AccountClusters([unvisited, buildAccount(CENTER)], STATUS_CONTEXT);

  expect(clusters.getExpansionSpan(getOnlyCluster(clusters).clusterId, WIDTH_DP)).toBeNull();
});

test('an account far outside the region has no marker', () => {
  const clusters = new AccountClusters([buildAccount({ lat: 45, lng: -90 })], STATUS_CONTEXT);

  expect(clusters.getItems(CITY_REGION, WIDTH_DP)).toEqual([]);
});
