import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { AppConfig, Platform } from '../interfaces/platform';
import { createRandom } from '../random';
import { createCamera, photoLibrary } from './camera';
import { DatePicker } from './DatePicker';
import { createDialog } from './Dialog';
import { createFileStore, documentPicker } from './files';
import { createGoogleMapView } from './GoogleMapView';
import { createLocation } from './location';
import { createMicrophone } from './microphone';
import { PdfView } from './PdfView';
import { connectivity, crashReporter, createDevice, createTabs, display } from './system';
import { WebView } from './WebView';

export interface WebPlatformOptions {
  appVersion: string;
  googleMapsKey?: string;
  googleMapId?: string;
}

export function createWebPlatform(options: WebPlatformOptions): Platform {
  const { appVersion, googleMapsKey, googleMapId } = options;
  return {
    clientKind: 'web',
    openStorage: createAsyncStorage,
    secureStorage: null,
    passwordHasher: null,
    tabs: createTabs(),
    connectivity,
    random: createRandom(bytes => crypto.getRandomValues(bytes)),
    crashReporter,
    device: createDevice(appVersion),
    display,
    location: createLocation(),
    camera: createCamera(),
    photoLibrary,
    microphone: createMicrophone(),
    files: createFileStore(),
    documentPicker,
    MapView: googleMapsKey && googleMapId ? createGoogleMapView(googleMapsKey, googleMapId) : null,
    PdfView,
    WebView,
    DatePicker,
    Dialog: createDialog(),
  };
}

/** The proxy that serves the web client forwards `/api` to the API. */
export function createWebConfig(): AppConfig {
  const { origin } = window.location;
  return { apiUrl: `${origin}/api`, webUrl: origin };
}
