import { Platform } from 'react-native';
import {
  checkMultiple,
  type PermissionStatus as NativeStatus,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';

import type { KeyValueStorage } from '../interfaces/storage';
import type { Permission, PermissionStatus } from '../interfaces/system';

const { ANDROID, IOS } = PERMISSIONS;

// One granted permission of a list is enough: Android grants only COARSE for approximate location.
const NATIVE_PERMISSIONS = {
  camera: { android: [ANDROID.CAMERA], ios: [IOS.CAMERA] },
  location: {
    android: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
    ios: [IOS.LOCATION_WHEN_IN_USE],
  },
  microphone: { android: [ANDROID.RECORD_AUDIO], ios: [IOS.MICROPHONE] },
};

function combineStatuses(statusByPermission: Record<string, NativeStatus>): PermissionStatus {
  const statuses = Object.values(statusByPermission);
  if (statuses.includes('granted') || statuses.includes('limited')) {
    return 'granted';
  }
  // The library's `denied` means that the permission can be requested.
  if (statuses.includes('denied')) {
    return 'undetermined';
  }
  return statuses.includes('blocked') ? 'denied' : 'unavailable';
}

export function createPermission(
  capability: keyof typeof NATIVE_PERMISSIONS,
  installationStorage: KeyValueStorage,
): Permission {
  const permissions = NATIVE_PERMISSIONS[capability][Platform.OS === 'ios' ? 'ios' : 'android'];
  // Android's check cannot tell "never asked" from "refused", so a refusal is recorded here.
  const refusalKey = `isPermissionRefused.${capability}`;

  async function getStatus(): Promise<PermissionStatus> {
    const status = combineStatuses(await checkMultiple(permissions));
    const wasRefused = (await installationStorage.getItem(refusalKey)) !== null;
    if (status === 'granted' && wasRefused) {
      await installationStorage.removeItem(refusalKey);
    }
    return status === 'undetermined' && wasRefused ? 'denied' : status;
  }

  return {
    getStatus,
    async request() {
      const status = await getStatus();
      if (status !== 'undetermined') {
        return status;
      }
      const result = combineStatuses(await requestMultiple(permissions));
      if (result === 'granted' || result === 'unavailable') {
        return result;
      }
      if (Platform.OS === 'android') {
        await installationStorage.setItem(refusalKey, 'true');
      }
      return 'denied';
    },
  };
}
