import type { ComponentType, ReactElement, Ref } from 'react';

import type { Permission } from './system';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Position extends Coordinates {
  accuracyM: number;
}

export interface Location {
  /** Approximate location counts as granted. */
  permission: Permission;
  /** Never prompts or rejects. Resolves within `timeoutMs`, with null if there is no fix. */
  getPosition(timeoutMs: number): Promise<Position | null>;
}

/** A centre and the visible span in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

export interface MapMarker extends Coordinates {
  /** The phone draws `content` once per id, so the id must change when the appearance does. */
  id: string;
  accessibilityLabel: string;
  content: ReactElement;
  /** The point of `content` that lies on the coordinates. */
  anchor: 'bottom' | 'center';
  onPress(): void;
}

export interface MapHandle {
  moveToRegion(region: MapRegion): void;
}

/** The map fills its parent. */
export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialRegion: MapRegion;
  markers: MapMarker[];
  userPosition: Coordinates | null;
  colorScheme: 'light' | 'dark';
  accessibilityLabel: string;
  /** Called after the first layout and at the end of every movement. */
  onRegionChange(region: MapRegion): void;
  /** Called for a press outside all markers. */
  onPress?(): void;
  onLoadError(): void;
}

export type MapView = ComponentType<MapViewProps>;
