import type { Position } from './interfaces/location';

const MAX_FIX_AGE_MS = 30_000;
const PRECISE_FIX_TIMEOUT_FRACTION = 0.6;

/** The part of the W3C Geolocation API that browsers and the native library both implement. */
export interface GeolocationApi {
  getCurrentPosition(
    onSuccess: (fix: { coords: { latitude: number; longitude: number; accuracy: number } }) => void,
    onError: () => void,
    options: { enableHighAccuracy: boolean; timeout: number; maximumAge: number },
  ): void;
}

function requestFix(api: GeolocationApi, enableHighAccuracy: boolean, timeout: number) {
  return new Promise<Position | null>(resolve => {
    // Not every provider honours the `timeout` option.
    const timer = setTimeout(() => resolve(null), timeout);
    function settle(position: Position | null) {
      clearTimeout(timer);
      resolve(position);
    }
    api.getCurrentPosition(
      ({ coords }) =>
        settle({ lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy }),
      () => settle(null),
      { enableHighAccuracy, timeout, maximumAge: MAX_FIX_AGE_MS },
    );
  });
}

/** Tries satellite positioning first, then the network positioning that also works indoors. */
export async function getBestPosition(api: GeolocationApi, timeoutMs: number) {
  const preciseTimeoutMs = Math.round(timeoutMs * PRECISE_FIX_TIMEOUT_FRACTION);
  const preciseFix = await requestFix(api, true, preciseTimeoutMs);
  return preciseFix ?? requestFix(api, false, timeoutMs - preciseTimeoutMs);
}
