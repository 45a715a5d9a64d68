import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { type LayoutChangeEvent, Pressable, StyleSheet, Text, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { MapMarker, MapViewProps } from '../../../src/platform';
import { UserPositionDot } from '../../../src/platform/UserPositionDot';
import {
  fitRegion,
  getRegion,
  panViewport,
  type Point,
  projectPoint,
  type Viewport,
  zoomViewport,
} from './projection';
import { TerrainLayer } from './TerrainLayer';

const MARKER_BOX_SIZE = 160;
const REGION_REPORT_DELAY_MS = 120;
const ZOOM_BUTTONS = [
  { label: 'Zoom in', symbol: '+', factor: 2 },
  { label: 'Zoom out', symbol: '−', factor: 0.5 },
];

interface PositionedProps {
  point: Point;
  anchor: MapMarker['anchor'];
  children: ReactNode;
}

function Positioned({ point, anchor, children }: PositionedProps) {
  const isCentered = anchor === 'center';
  const position = {
    left: point.x - MARKER_BOX_SIZE / 2,
    top: point.y - (isCentered ? MARKER_BOX_SIZE / 2 : MARKER_BOX_SIZE),
  };
  return (
    <View style={[styles.markerBox, isCentered && styles.centered, position]}>{children}</View>
  );
}

function isVisible({ x, y }: Point, { width, height }: Viewport): boolean {
  return x >= 0 && x <= width && y >= 0 && y <= height;
}

/** A pannable map that needs no key or tiles. The pins are in position; the streets are invented. */
export function SchematicMapView(props: MapViewProps) {
  const { ref, markers, userPosition } = props;
  const [initialRegion, setInitialRegion] = useState(props.initialRegion);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const reportRegion = useEffectEvent(props.onRegionChange);

  function updateViewport(update: (current: Viewport) => Viewport) {
    setViewport(current => current && update(current));
  }

  useImperativeHandle(ref, () => ({
    moveToRegion(region) {
      setInitialRegion(region);
      updateViewport(current => fitRegion(region, current));
    },
  }));

  useEffect(() => {
    if (viewport) {
      const timer = setTimeout(() => reportRegion(getRegion(viewport)), REGION_REPORT_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [viewport]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const { width, height } = layout;
    if (width > 0 && height > 0) {
      setViewport(current =>
        current ? { ...current, width, height } : fitRegion(initialRegion, layout),
      );
    }
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .enableTrackpadTwoFingerGesture(true)
      .onChange(({ changeX: x, changeY: y }) => {
        updateViewport(current => panViewport(current, { x, y }));
      }),
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => updateViewport(current => zoomViewport(current, scaleChange))),
  );

  return (
    <View
      role="group"
      aria-label={props.accessibilityLabel}
      style={styles.map}
      onLayout={handleLayout}
    >
      {viewport && (
        <GestureDetector gesture={gesture}>
          <View style={styles.map}>
            <Pressable accessible={false} tabIndex={-1} onPress={props.onPress}>
              <TerrainLayer viewport={viewport} colorScheme={props.colorScheme} />
            </Pressable>
            {userPosition && (
              <Positioned point={projectPoint(viewport, userPosition)} anchor="center">
                <UserPositionDot />
              </Positioned>
            )}
            {markers
              .filter(marker => isVisible(projectPoint(viewport, marker), viewport))
              .map(marker => (
                <Positioned
                  key={marker.id}
                  point={projectPoint(viewport, marker)}
                  anchor={marker.anchor}
                >
                  <Pressable
                    role="button"
                    aria-label={marker.accessibilityLabel}
                    onPress={marker.onPress}
                  >
                    {marker.content}
                  </Pressable>
                </Positioned>
              ))}
          </View>
        </GestureDetector>
      )}
      <View className="absolute left-3 top-3 rounded-xl border border-border bg-card">
        {ZOOM_BUTTONS.map(({ label, symbol, factor }) => (
          <Pressable
            key={label}
            role="button"
            aria-label={label}
            className="h-11 w-11 items-center justify-center active:opacity-60"
            onPress={() => updateViewport(current => zoomViewport(current, factor))}
          >
            <Text className="text-xl text-foreground">{symbol}</Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  markerBox: {
    position: 'absolute',
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  centered: { justifyContent: 'center' },
});
