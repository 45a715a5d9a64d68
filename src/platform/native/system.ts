import NetInfo from '@react-native-community/netinfo';
import { Linking, StatusBar } from 'react-native';
import { getVersion, isTablet } from 'react-native-device-info';
import Orientation from 'react-native-orientation-locker';

import { createInProcessLocks } from '../inProcessLocks';
import type { Connectivity, Device, Display, OrientationMode, Tabs } from '../interfaces/system';

export function createTabs(): Tabs {
  return { runExclusive: createInProcessLocks(), broadcast() {}, subscribe: () => () => {} };
}

export const connectivity: Connectivity = {
  subscribe(listener) {
    // The default reachability probe calls a Google host; the API's own responses decide instead.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    // `isConnected` is null while the state is unknown.
    return NetInfo.addEventListener(state => listener(state.isConnected !== false));
  },
};

export const device: Device = {
  getAppVersion: getVersion,
  getLocale: () => Intl.DateTimeFormat().resolvedOptions().locale,
  openSettings: () => Linking.openSettings(),
  reloadApp: null,
  subscribeToInput: () => () => {},
};

function setOrientationMode(mode: OrientationMode) {
  if (mode === 'landscape') {
    Orientation.lockToLandscape();
  } else if (mode === 'unlocked' || isTablet()) {
    Orientation.unlockAllOrientations();
  } else {
    Orientation.lockToPortrait();
  }
}

export function createDisplay(): Display {
  setOrientationMode('default');
  return {
    setOrientationMode,
    setFullscreen: isFullscreen => StatusBar.setHidden(isFullscreen, 'fade'),
  };
}
