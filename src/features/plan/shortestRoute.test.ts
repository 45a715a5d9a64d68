import fc from 'fast-check';

import { findShortestRoute, measureRouteM } from './shortestRoute';

const point = fc.record({
  lat: fc.double({ min: 41, max: 42, noNaN: true }),
  lng: fc.double({ min: -94, max: -93, noNaN: true }),
});
const day = fc.array(point, { maxLength: 20 });
const PROPERTY_OPTIONS = { seed: 1, numRuns: 50 };

const buildLine = (offsets: number[]) =>
  offsets.map(offset => ({ lat: 41 + offset / 100, lng: -93 }));

test('the route visits every point once', () => {
  fc.assert(
    fc.property(day, points => {
      const route = findShortestRoute(points, null);
      expect([...route].sort((first, second) => first - second)).toEqual([...points.keys()]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('the route is never longer than the given order', () => {
  fc.assert(
    fc.property(day, points => {
      const sortedPoints = findShortestRoute(points, null).map(index => points[index]);
      expect(measureRouteM(sortedPoints)).toBeLessThanOrEqual(measureRouteM(points) + 0.001);
    }),
    PROPERTY_OPTIONS,
  );
});

test('points on a line are visited outward from the origin', () => {
  const [origin] = buildLine([9]);

  expect(findShortestRoute(buildLine([3, 1, 4, 2]), origin)).toEqual([2, 0, 3, 1]);
});
