import NetInfo from '@react-native-community/netinfo';
import { Linking, StatusBar } from 'react-native';
import { getVersion, isTablet } from 'react-native-device-info';
import Orientation from 'react-native-orientation-locker';

import { createInProcessLocks } from '../inProcessLocks';
import type { Connectivity, Device, Display, OrientationMode, Tabs } from '../interfaces/system';

export function createTabs(): Tabs {
  return { runExclusive: createInProcessLocks(), broadcast() {}, subscribe: () => () => {} };
}

export function createConnectivity(): Connectivity {
  // The default reachability probe calls a Google host; the API's own responses decide instead.
  // `configure` removes existing listeners, so it runs once.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while the state is unknown.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}

export const device: Device = {
  getAppVersion: getVersion,
  getLocale: () => Intl.DateTimeFormat().resolvedOptions().locale,
  openSettings: () => Linking.openSettings(),
  isAppCached: () => true,
  reloadApp: null,
  clearLocation() {},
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
