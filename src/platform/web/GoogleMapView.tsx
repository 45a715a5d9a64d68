import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { createPortal } from 'react-dom';

import type { MapMarker, MapRegion, MapView, MapViewProps } from '../interfaces/location';
import { UserPositionDot } from '../UserPositionDot';
import { FILL_STYLE } from './styles';

declare global {
  interface Window {
    /** The Maps JavaScript API calls this global when it rejects the key. */
    gm_authFailure?: () => void;
  }
}

function convertToBounds({ lat, lng, latDelta, lngDelta }: MapRegion) {
  return {
    north: lat + latDelta / 2,
    south: lat - latDelta / 2,
    east: lng + lngDelta / 2,
    west: lng - lngDelta / 2,
  };
}

function convertToRegion(bounds: google.maps.LatLngBounds): MapRegion {
  const span = bounds.toSpan();
  return { ...bounds.getCenter().toJSON(), latDelta: span.lat(), lngDelta: span.lng() };
}

type MarkerProps = Pick<MapMarker, 'lat' | 'lng' | 'content' | 'anchor'> &
  Partial<Pick<MapMarker, 'accessibilityLabel' | 'onPress'>> & { map: google.maps.Map };

function Marker({ map, lat, lng, content, anchor, accessibilityLabel, onPress }: MarkerProps) {
  const [container] = useState(() => document.createElement('div'));
  const reportPress = useEffectEvent(() => onPress?.());
  const isClickable = onPress !== undefined;

  useEffect(() => {
    const marker = new google.maps.marker.AdvancedMarkerElement({
      map,
      position: { lat, lng },
      title: accessibilityLabel,
      gmpClickable: isClickable,
      anchorTop: anchor === 'center' ? '-50%' : '-100%',
    });
    marker.append(container);
    marker.addEventListener('gmp-click', () => reportPress());
    return () => {
      marker.map = null;
    };
  }, [map, lat, lng, anchor, accessibilityLabel, isClickable, container]);

  return createPortal(content, container);
}

export function createGoogleMapView(apiKey: string, mapId: string): MapView {
  let hasOptions = false;

  async function loadLibraries() {
    const { importLibrary, setOptions } = await import('@googlemaps/js-api-loader');
    if (!hasOptions) {
      setOptions({ key: apiKey, v: 'quarterly' });
      hasOptions = true;
    }
    await Promise.all([importLibrary('maps'), importLibrary('marker')]);
  }

  return function GoogleMapView(props: MapViewProps) {
    const { ref, markers, userPosition, colorScheme } = props;
    const containerRef = useRef<HTMLDivElement>(null);
    const regionRef = useRef(props.initialRegion);
    const [map, setMap] = useState<google.maps.Map | null>(null);
    const reportRegion = useEffectEvent(props.onRegionChange);
    const reportPress = useEffectEvent(() => props.onPress?.());
    const reportLoadError = useEffectEvent(props.onLoadError);

    useImperativeHandle(ref, () => ({
      moveToRegion(region) {
        regionRef.current = region;
        map?.fitBounds(convertToBounds(region), 0);
      },
    }));

    // A map's colour scheme is fixed at construction, so a theme change builds a new map.
    useEffect(() => {
      let isCurrent = true;
      window.gm_authFailure = () => reportLoadError();

      async function createMap() {
        await loadLibraries();
        if (!isCurrent || containerRef.current === null) {
          return;
        }
        const newMap = new google.maps.Map(containerRef.current, {
          mapId,
          colorScheme: colorScheme === 'dark' ? 'DARK' : 'LIGHT',
          clickableIcons: false,
          disableDefaultUI: true,
          zoomControl: true,
          gestureHandling: 'greedy',
        });
        newMap.fitBounds(convertToBounds(regionRef.current), 0);
        newMap.addListener('click', () => reportPress());
        newMap.addListener('idle', () => {
          const bounds = newMap.getBounds();
          if (bounds) {
            regionRef.current = convertToRegion(bounds);
            reportRegion(regionRef.current);
          }
        });
        setMap(newMap);
      }

      createMap().catch(() => isCurrent && reportLoadError());
      return () => {
        isCurrent = false;
        window.gm_authFailure = undefined;
      };
    }, [colorScheme]);

    return (
      <div role="group" aria-label={props.accessibilityLabel} style={FILL_STYLE}>
        <div ref={containerRef} style={FILL_STYLE} />
        {map && markers.map(marker => <Marker key={marker.id} map={map} {...marker} />)}
        {map && userPosition && (
          <Marker map={map} {...userPosition} anchor="center" content={<UserPositionDot />} />
        )}
      </div>
    );
  };
}
