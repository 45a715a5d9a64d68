import { useState } from 'react';

import type { Account } from '../../features/accounts/types';
import { containsPoint, createRegionAround, fitRegion } from '../../features/map/regions';
import { useCurrentUser, useRecords } from '../../hooks';
import type { Coordinates, MapRegion } from '../../platform';

/** A district, then a metropolitan area. */
const SPANS_DEGREES = [0.06, 0.3];
const WORLD_REGION: MapRegion = { lat: 20, lng: 0, latDelta: 140, lngDelta: 360 };

interface InitialRegionOptions {
  accounts: readonly Account[];
  position: Coordinates | null;
}

/** Centers on the user's position, else their market, else every account; whichever shows one. */
export function useInitialRegion({ accounts, position }: InitialRegionOptions): MapRegion {
  const { marketIds } = useCurrentUser();
  const markets = useRecords('markets');
  const [region] = useState(() => {
    const marketCenters = marketIds
      .flatMap(id => markets.filter(market => market.id === id))
      .map(market => ({ lat: market.centerLat, lng: market.centerLng }));
    const candidates = [...(position ? [position] : []), ...marketCenters].flatMap(center =>
      SPANS_DEGREES.map(span => createRegionAround(center, span)),
    );
    return (
      candidates.find(candidate => accounts.some(account => containsPoint(candidate, account))) ??
      fitRegion(accounts) ??
      candidates[0] ??
      WORLD_REGION
    );
  });
  return region;
}
