import type { Coordinates } from '../../platform';
import { computeDistanceM } from '../../utils/geo';

/** Ignores gains at the level of floating-point error, which could make the search cycle. */
const MIN_GAIN_M = 1e-6;
const OR_OPT_LENGTHS = [1, 2, 3];

type GetDistance = (fromIndex: number | undefined, toIndex: number | undefined) => number;

/** Returns the straight-line length of the path through `points`. */
export function measureRouteM(points: Coordinates[]): number {
  return points
    .slice(1)
    .reduce((total, point, index) => total + computeDistanceM(points[index], point), 0);
}

/** An undefined `fromIndex` is the origin, and an undefined `toIndex` is the route's open end. */
function createDistanceLookup(points: Coordinates[], origin: Coordinates | null): GetDistance {
  const matrix = points.map(from => points.map(to => computeDistanceM(from, to)));
  const originDistances = points.map(to => (origin ? computeDistanceM(origin, to) : 0));
  return (fromIndex, toIndex) => {
    if (toIndex === undefined) return 0;
    return fromIndex === undefined ? originDistances[toIndex] : matrix[fromIndex][toIndex];
  };
}

function buildNearestNeighborRoute(
  indexes: number[],
  firstIndex: number,
  getDistance: GetDistance,
): number[] {
  const route = [firstIndex];
  const unvisited = new Set(indexes.filter(index => index !== firstIndex));
  while (unvisited.size > 0) {
    const current = route[route.length - 1];
    const nearest = [...unvisited].reduce((best, index) =>
      getDistance(current, index) < getDistance(current, best) ? index : best,
    );
    route.push(nearest);
    unvisited.delete(nearest);
  }
  return route;
}

/** Applies every 2-opt move that shortens `route`, in place. Returns true if there was one. */
function reverseSegments(route: number[], getDistance: GetDistance): boolean {
  let hasImproved = false;
  for (let start = 0; start < route.length - 1; start++) {
    for (let end = start + 1; end < route.length; end++) {
      const before = route[start - 1];
      const after = route[end + 1];
      const removedM = getDistance(before, route[start]) + getDistance(route[end], after);
      const addedM = getDistance(before, route[end]) + getDistance(route[start], after);
      if (removedM - addedM > MIN_GAIN_M) {
        route.splice(start, end - start + 1, ...route.slice(start, end + 1).reverse());
        hasImproved = true;
      }
    }
  }
  return hasImproved;
}

/** Moves each run of `length` points to its cheapest slot, in place. Returns true if one moved. */
function relocateSegments(route: number[], length: number, getDistance: GetDistance): boolean {
  let hasImproved = false;
  for (let position = 0; position + length <= route.length; position++) {
    const segment = route.splice(position, length);
    const getDetourM = (slot: number, points: number[]) =>
      getDistance(route[slot - 1], points[0]) +
      getDistance(points[length - 1], route[slot]) -
      getDistance(route[slot - 1], route[slot]);
    let best = { slot: position, points: segment, detourM: getDetourM(position, segment) };
    for (const points of [segment, [...segment].reverse()]) {
      for (let slot = 0; slot <= route.length; slot++) {
        const detourM = getDetourM(slot, points);
        if (best.detourM - detourM > MIN_GAIN_M) {
          best = { slot, points, detourM };
          hasImproved = true;
        }
      }
    }
    route.splice(best.slot, 0, ...best.points);
  }
  return hasImproved;
}

function improveRoute(initialRoute: number[], getDistance: GetDistance): number[] {
  const route = [...initialRoute];
  let hasImproved = true;
  while (hasImproved) {
    hasImproved =
      reverseSegments(route, getDistance) ||
      OR_OPT_LENGTHS.some(length => relocateSegments(route, length, getDistance));
  }
  return route;
}

/**
 * Returns the indexes of `points` in the order of a short open path, which starts at `origin` if
 * there is one. It is the best local optimum reached from each rotation of the given order and
 * each nearest-neighbor route, so it is never longer than the given order.
 */
export function findShortestRoute(points: Coordinates[], origin: Coordinates | null): number[] {
  const getDistance = createDistanceLookup(points, origin);
  const getLength = (route: number[]) =>
    route.reduce((total, index, position) => total + getDistance(route[position - 1], index), 0);

  const indexes = points.map((_, index) => index);
  const startingRoutes = indexes.flatMap(first => [
    [...indexes.slice(first), ...indexes.slice(0, first)],
    buildNearestNeighborRoute(indexes, first, getDistance),
  ]);
  return startingRoutes
    .map(route => improveRoute(route, getDistance))
    .reduce(
      (best, route) => (getLength(best) - getLength(route) > MIN_GAIN_M ? route : best),
      indexes,
    );
}
