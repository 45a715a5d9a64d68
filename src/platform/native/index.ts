import 'react-native-get-random-values';

import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { Platform } from '../interfaces/platform';
import { createRandom } from '../random';
import { photoLibrary, Viewfinder } from './camera';
import { createCrashReporter } from './crashReporter';
import { DatePicker } from './DatePicker';
import { Dialog } from './Dialog';
import { dictation } from './dictation';
import { documentPicker } from './documentPicker';
import { fileStore } from './files';
import { GoogleMapView } from './GoogleMapView';
import { createLocation } from './location';
import { createPasswordHasher } from './passwordHasher';
import { PdfView } from './PdfView';
import { createPermission } from './permissions';
import { createRecorder } from './recorder';
import { createSecureStorage } from './secureStorage';
import { createConnectivity, createDisplay, createTabs, device } from './system';
import { WebView } from './WebView';

/** Installed by react-native-get-random-values. */
declare const crypto: { getRandomValues(bytes: Uint8Array): void };

export interface NativePlatformOptions {
  /** The Google Maps SDK crashes if a map is mounted without a key. */
  hasGoogleMapsKey: boolean;
}

export function createNativePlatform({ hasGoogleMapsKey }: NativePlatformOptions): Platform {
  const installationStorage = createAsyncStorage('installation');
  const random = createRandom(bytes => crypto.getRandomValues(bytes));

  return {
    clientKind: 'phone',
    openStorage: createAsyncStorage,
    secureStorage: createSecureStorage(installationStorage),
    passwordHasher: createPasswordHasher(random),
    tabs: createTabs(),
    connectivity: createConnectivity(),
    random,
    crashReporter: createCrashReporter(),
    device,
    display: createDisplay(),
    location: createLocation(createPermission('location', installationStorage)),
    camera: { permission: createPermission('camera', installationStorage), Viewfinder },
    photoLibrary,
    microphone: {
      permission: createPermission('microphone', installationStorage),
      dictation,
      startRecording: createRecorder(random),
    },
    files: fileStore,
    documentPicker,
    MapView: hasGoogleMapsKey ? GoogleMapView : null,
    PdfView,
    WebView,
    DatePicker,
    Dialog,
  };
}
