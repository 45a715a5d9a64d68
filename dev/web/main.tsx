import { version } from '../../package.json';
import { App } from '../../src/App';
import { i18n } from '../../src/i18n/i18n';
import type { Platform } from '../../src/platform';
import { createWebConfig, createWebPlatform } from '../../src/platform/web';
import { createLocalFile } from '../../src/platform/web/blobs';
import { mountApp } from '../../web/mountApp';
import { createChosenLocation, DEMO_POSITION } from '../standIns/chosenLocation';
import { SchematicMapView } from '../standIns/map/SchematicMapView';
import { createSampleCamera } from '../standIns/sampleCamera';
import { TestLogins } from '../standIns/TestLogins';

const webPlatform = createWebPlatform({
  appVersion: localStorage.getItem('dev.appVersion') ?? version,
  googleMapsKey: import.meta.env.VITE_GOOGLE_MAPS_KEY,
  googleMapId: import.meta.env.VITE_GOOGLE_MAP_ID,
});

// Inlined as data URLs, so that the camera also works offline.
const samplePhotos = import.meta.glob<string>('../standIns/photos/shelf-*.jpg', {
  eager: true,
  import: 'default',
  query: '?inline',
});
const sampleCamera = createSampleCamera(Object.values(samplePhotos), async uri =>
  createLocalFile(await (await fetch(uri)).blob(), 'sample.jpg'),
);

const platform: Platform = {
  ...webPlatform,
  camera: localStorage.getItem('dev.camera') === 'device' ? webPlatform.camera : sampleCamera,
  location: createChosenLocation(webPlatform.location, DEMO_POSITION),
  MapView: webPlatform.MapView ?? SchematicMapView,
};

// `npm run screenshots` switches the language of an open screen through this event.
addEventListener('dev.language', event => i18n.changeLanguage((event as CustomEvent).detail));

mountApp(<App platform={platform} config={createWebConfig()} signInAccessory={TestLogins} />);
