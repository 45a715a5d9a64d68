import type { Coordinates } from '../../platform';
import { findShortestRoute, measureRouteM } from './shortestRoute';
import type { Stop } from './stops';

export function measureStopsM(stops: Stop[], origin: Coordinates | null = null): number {
  return measureRouteM([...(origin ? [origin] : []), ...stops.map(stop => stop.account)]);
}

/** Puts visited stops first and shortens the rest of the day, which starts at the last of them. */
export function shortenDay(stops: Stop[]) {
  const visitedStops = stops.filter(stop => stop.completedVisit);
  const openStops = stops.filter(stop => !stop.completedVisit);
  const origin = visitedStops.at(-1)?.account ?? null;
  const points = openStops.map(stop => stop.account);
  const sortedStops = findShortestRoute(points, origin).map(index => openStops[index]);
  return {
    stops: [...visitedStops, ...sortedStops],
    savedM: measureStopsM(openStops, origin) - measureStopsM(sortedStops, origin),
  };
}
