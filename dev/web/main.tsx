import { version } from '../../package.json';
import { App } from '../../src/App';
import type { Platform } from '../../src/platform';
import { createWebConfig, createWebPlatform } from '../../src/platform/web';
import { mountApp } from '../../web/mountApp';
import { createChosenLocation, DEMO_POSITION } from '../standIns/chosenLocation';
import { SchematicMapView } from '../standIns/map/SchematicMapView';
import { TestLogins } from '../standIns/TestLogins';

const webPlatform = createWebPlatform({
  appVersion: localStorage.getItem('dev.appVersion') ?? version,
  googleMapsKey: import.meta.env.VITE_GOOGLE_MAPS_KEY,
  googleMapId: import.meta.env.VITE_GOOGLE_MAP_ID,
});

const platform: Platform = {
  ...webPlatform,
  location: createChosenLocation(webPlatform.location, DEMO_POSITION),
  MapView: webPlatform.MapView ?? SchematicMapView,
};

mountApp(<App platform={platform} config={createWebConfig()} signInAccessory={TestLogins} />);
