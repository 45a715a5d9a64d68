import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE, type Region } from 'react-native-maps';

import type { MapMarker, MapRegion, MapViewProps } from '../interfaces/location';

const LOAD_TIMEOUT_MS = 20_000;
const MARKER_DRAW_DURATION_MS = 500;
const ANCHORS = { bottom: { x: 0.5, y: 1 }, center: { x: 0.5, y: 0.5 } };

function convertToNativeRegion({ lat, lng, latDelta, lngDelta }: MapRegion): Region {
  return { latitude: lat, longitude: lng, latitudeDelta: latDelta, longitudeDelta: lngDelta };
}

function convertToRegion({
  latitude,
  longitude,
  latitudeDelta,
  longitudeDelta,
}: Region): MapRegion {
  return { lat: latitude, lng: longitude, latDelta: latitudeDelta, lngDelta: longitudeDelta };
}

function ContentMarker({ marker }: { marker: MapMarker }) {
  // While it tracks view changes, a marker is rasterised on every frame.
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDrawn(true), MARKER_DRAW_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={{ latitude: marker.lat, longitude: marker.lng }}
      anchor={ANCHORS[marker.anchor]}
      accessibilityLabel={marker.accessibilityLabel}
      tracksViewChanges={!isDrawn}
      onPress={marker.onPress}
    >
      {marker.content}
    </Marker>
  );
}

export function GoogleMapView(props: MapViewProps) {
  const { ref, initialRegion, onRegionChange } = props;
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const reportLoadError = useEffectEvent(props.onLoadError);

  useImperativeHandle(ref, () => ({
    moveToRegion: region => mapRef.current?.animateToRegion(convertToNativeRegion(region)),
  }));

  // The library has no error event; without Google Play services the map never becomes ready.
  useEffect(() => {
    if (!isReady) {
      const timer = setTimeout(() => reportLoadError(), LOAD_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [isReady]);

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      initialRegion={convertToNativeRegion(initialRegion)}
      userInterfaceStyle={props.colorScheme}
      accessibilityLabel={props.accessibilityLabel}
      showsUserLocation={props.userPosition !== null}
      showsMyLocationButton={false}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      style={StyleSheet.absoluteFill}
      onMapReady={() => {
        setIsReady(true);
        onRegionChange(initialRegion);
      }}
      onRegionChangeComplete={region => onRegionChange(convertToRegion(region))}
      onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && props.onPress?.()}
    >
      {props.markers.map(marker => (
        <ContentMarker key={marker.id} marker={marker} />
      ))}
    </MapView>
  );
}
