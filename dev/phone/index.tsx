import { AppRegistry, Image, Platform as System } from 'react-native';
import { isEmulatorSync } from 'react-native-device-info';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import appJson from '../../app.json';
import { App } from '../../src/App';
import type { AppConfig, Platform } from '../../src/platform';
import { createNativePlatform } from '../../src/platform/native';
import { createChosenLocation, DEMO_POSITION } from '../standIns/chosenLocation';
import { SchematicMapView } from '../standIns/map/SchematicMapView';
import { createSampleCamera } from '../standIns/sampleCamera';
import { TestLogins } from '../standIns/TestLogins';

// The ports of `npm run dev`. Android reaches them through `adb reverse`.
const config: AppConfig = {
  apiUrl: appJson.apiUrl || 'http://localhost:8000',
  webUrl: appJson.webUrl || 'http://localhost:8001',
};

const googleMapsKey = appJson.googleMapsKeys[System.OS === 'ios' ? 'ios' : 'android'];
const nativePlatform = createNativePlatform({ hasGoogleMapsKey: googleMapsKey !== '' });

// Metro serves these, and a capture downloads one.
const samplePhotoUris = [
  require('../standIns/photos/shelf-1.jpg'),
  require('../standIns/photos/shelf-2.jpg'),
  require('../standIns/photos/shelf-3.jpg'),
].map(asset => Image.resolveAssetSource(asset).uri);

const emulatorStandIns: Partial<Platform> = {
  camera: createSampleCamera(samplePhotoUris, url =>
    nativePlatform.files.downloadFile({ url, headers: {}, key: 'dev/sample.jpg' }),
  ),
  location: createChosenLocation(nativePlatform.location, DEMO_POSITION),
};

const platform: Platform = {
  ...nativePlatform,
  ...(isEmulatorSync() && emulatorStandIns),
  MapView: nativePlatform.MapView ?? SchematicMapView,
};

function DevelopmentApp() {
  return (
    <GestureHandlerRootView>
      <App platform={platform} config={config} signInAccessory={TestLogins} />
    </GestureHandlerRootView>
  );
}

AppRegistry.registerComponent(appJson.name, () => DevelopmentApp);
