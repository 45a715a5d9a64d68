import Geolocation from '@react-native-community/geolocation';

import type { Location } from '../interfaces/location';
import type { Permission } from '../interfaces/system';
import { getBestPosition } from '../positioning';

export function createLocation(permission: Permission): Location {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });

  return {
    permission,
    async getPosition(timeoutMs) {
      const isGranted = (await permission.getStatus()) === 'granted';
      return isGranted ? getBestPosition(Geolocation, timeoutMs) : null;
    },
  };
}
