import type { Coordinates, MapRegion } from '../../platform';

/** About 2 km, the span that shows a single account in its neighborhood. */
const MIN_SPAN_DEGREES = 0.02;

const PADDING_FACTOR = 1.3;

export function createRegionAround({ lat, lng }: Coordinates, spanDegrees: number): MapRegion {
  return { lat, lng, latDelta: spanDegrees, lngDelta: spanDegrees };
}

/** Returns the padded region that contains every point, or null if there are none. */
export function fitRegion(
  points: readonly Coordinates[],
  minSpanDegrees = MIN_SPAN_DEGREES,
): MapRegion | null {
  if (points.length === 0) return null;
  let [south, north, west, east] = [90, -90, 180, -180];
  for (const { lat, lng } of points) {
    south = Math.min(south, lat);
    north = Math.max(north, lat);
    west = Math.min(west, lng);
    east = Math.max(east, lng);
  }
  return {
    lat: (south + north) / 2,
    lng: (west + east) / 2,
    latDelta: Math.min(170, Math.max(minSpanDegrees, (north - south) * PADDING_FACTOR)),
    lngDelta: Math.min(360, Math.max(minSpanDegrees, (east - west) * PADDING_FACTOR)),
  };
}

export function containsPoint(region: MapRegion, { lat, lng }: Coordinates): boolean {
  return (
    Math.abs(lat - region.lat) <= region.latDelta / 2 &&
    Math.abs(lng - region.lng) <= region.lngDelta / 2
  );
}
