import type { Location } from '../interfaces/location';
import { getBestPosition } from '../positioning';
import { createPermission } from './permissions';

function promptForLocation() {
  return new Promise<'granted' | 'denied'>(resolve => {
    navigator.geolocation.getCurrentPosition(
      () => resolve('granted'),
      error => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
      // The timeout starts after the user answers, so the request ends without waiting for a fix.
      { timeout: 1, maximumAge: Infinity },
    );
  });
}

export function createLocation(): Location {
  const permission = createPermission('geolocation', promptForLocation);
  return {
    permission,
    async getPosition(timeoutMs) {
      const isGranted = (await permission.getStatus()) === 'granted';
      return isGranted ? getBestPosition(navigator.geolocation, timeoutMs) : null;
    },
  };
}
