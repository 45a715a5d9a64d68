import type { Coordinates, MapRegion } from '../../../src/platform';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** An equirectangular view. `scale` is pixels per degree of latitude. */
export interface Viewport extends Coordinates, Size {
  scale: number;
}

const MIN_SCALE = 8;
const MAX_SCALE = 400_000;
const MAX_LATITUDE = 80;

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

function getLongitudeRatio(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

export function fitRegion({ lat, lng, latDelta, lngDelta }: MapRegion, size: Size): Viewport {
  const scale = Math.min(size.height / latDelta, size.width / (lngDelta * getLongitudeRatio(lat)));
  const { width, height } = size;
  return { lat, lng, width, height, scale: clampValue(scale, MIN_SCALE, MAX_SCALE) };
}

export function getRegion({ lat, lng, width, height, scale }: Viewport): MapRegion {
  return { lat, lng, latDelta: height / scale, lngDelta: width / (scale * getLongitudeRatio(lat)) };
}

export function projectPoint(viewport: Viewport, { lat, lng }: Coordinates): Point {
  return {
    x: viewport.width / 2 + (lng - viewport.lng) * viewport.scale * getLongitudeRatio(viewport.lat),
    y: viewport.height / 2 - (lat - viewport.lat) * viewport.scale,
  };
}

export function panViewport(viewport: Viewport, offset: Point): Viewport {
  return {
    ...viewport,
    lat: clampValue(viewport.lat + offset.y / viewport.scale, -MAX_LATITUDE, MAX_LATITUDE),
    lng: viewport.lng - offset.x / (viewport.scale * getLongitudeRatio(viewport.lat)),
  };
}

export function zoomViewport(viewport: Viewport, factor: number): Viewport {
  return { ...viewport, scale: clampValue(viewport.scale * factor, MIN_SCALE, MAX_SCALE) };
}
