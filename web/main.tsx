import './configureZod';
import { version } from '../package.json';
import { App } from '../src/App';
import { createWebConfig, createWebPlatform } from '../src/platform/web';
import { mountApp } from './mountApp';

const platform = createWebPlatform({
  appVersion: version,
  googleMapsKey: import.meta.env.VITE_GOOGLE_MAPS_KEY,
  googleMapId: import.meta.env.VITE_GOOGLE_MAP_ID,
});

mountApp(<App platform={platform} config={createWebConfig()} />);
