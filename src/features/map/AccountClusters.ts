import Supercluster from 'supercluster';

import type { Coordinates, MapRegion } from '../../platform';
import type { Account } from '../accounts/types';
import {
  getVisitStatus,
  VISIT_STATUSES,
  type VisitStatus,
  type VisitStatusContext,
} from '../accounts/visitStatus';

const TILE_SIZE_DP = 256;
const CLUSTER_RADIUS_DP = 42;
/** Accounts that are still clustered at this zoom share a building or an approximate pin. */
const MAX_ZOOM = 18;
/** Markers are read for this multiple of the visible span, so that a short pan finds them drawn. */
const OVERSCAN_FACTOR = 1.3;

export type StatusCounts = Record<VisitStatus, number>;

type Pin = { account: Account; status: VisitStatus };

export type MapItem =
  | ({ kind: 'account' } & Pin)
  | ({
      kind: 'cluster';
      clusterId: number;
      accountCount: number;
      statusCounts: StatusCounts;
    } & Coordinates);

function countOwnStatus({ status }: Pin): StatusCounts {
  const counts = { planned: 0, recent: 0, due: 0, overdue: 0, never: 0 };
  counts[status] = 1;
  return counts;
}

function addStatusCounts(total: StatusCounts, counts: StatusCounts): void {
  for (const status of VISIT_STATUSES) total[status] += counts[status];
}

/** Groups accounts that would overlap on the map, at every zoom level. */
export class AccountClusters {
  private readonly index = new Supercluster<Pin, StatusCounts>({
    radius: CLUSTER_RADIUS_DP,
    extent: TILE_SIZE_DP,
    maxZoom: MAX_ZOOM,
    map: countOwnStatus,
    reduce: addStatusCounts,
  });

  constructor(accounts: readonly Account[], statusContext: VisitStatusContext) {
    this.index.load(
      accounts.map(account => ({
        type: 'Feature',
        properties: { account, status: getVisitStatus(account, statusContext) },
        geometry: { type: 'Point', coordinates: [account.lng, account.lat] },
      })),
    );
  }

  /** Returns the pins and clusters of `region` on a map that is `widthDp` wide. */
  getItems(region: MapRegion, widthDp: number): MapItem[] {
    const zoom = Math.log2((360 * widthDp) / (TILE_SIZE_DP * region.lngDelta));
    const latRadius = (region.latDelta * OVERSCAN_FACTOR) / 2;
    const lngRadius = (region.lngDelta * OVERSCAN_FACTOR) / 2;
    const features = this.index.getClusters(
      [
        region.lng - lngRadius,
        region.lat - latRadius,
        region.lng + lngRadius,
        region.lat + latRadius,
      ],
      Math.min(MAX_ZOOM, Math.floor(zoom)),
    );
    return features.map(({ properties, geometry }) => {
      if ('account' in properties) return { kind: 'account', ...properties };
      const [lng, lat] = geometry.coordinates;
      return {
        kind: 'cluster',
        clusterId: properties.cluster_id,
        accountCount: properties.point_count,
        statusCounts: properties,
        lat,
        lng,
      };
    });
  }

  getAccounts(clusterId: number): Account[] {
    return this.index.getLeaves(clusterId, Infinity).map(leaf => leaf.properties.account);
  }

  /** Returns the longitude span at which the cluster splits, or null if no zoom level splits it. */
  getExpansionSpan(clusterId: number, widthDp: number): number | null {
    const zoom = this.index.getClusterExpansionZoom(clusterId);
    // Half a level further, so that rounding in the map cannot leave it on the previous level.
    return zoom > MAX_ZOOM ? null : (360 * widthDp) / (TILE_SIZE_DP * 2 ** (zoom + 0.5));
  }
}
