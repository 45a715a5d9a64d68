import { v4 as createUuid } from 'uuid';

import type {
  DictationListener,
  LocalFile,
  OrientationMode,
  Permission,
  PermissionStatus,
  Platform,
  Position,
  Tabs,
} from '../src/platform';
import { Dialog } from '../src/platform/native/Dialog';
import { createFakeFileStore, type FakeFileStore } from './platform/fakeFiles';
import { createFakeStorage, createFakeTabGroup, type FakeStorage } from './platform/fakeStorage';
import {
  createFakeViewfinder,
  createFakeWebView,
  FakeDatePicker,
  FakeMapView,
  FakePdfView,
} from './platform/fakeViews';

interface FakePermission extends Permission {
  status: PermissionStatus;
  /** The user's answer to the system prompt. */
  promptResult: 'granted' | 'denied';
  promptCount: number;
}

/** The simulated device. Tests set its inputs and assert on its outputs. */
interface FakeDeviceState {
  appVersion: string;
  locale: string;
  position: Position | null;
  permissions: Record<'location' | 'camera' | 'microphone', FakePermission>;
  /** The result of the document picker. Null simulates cancellation. */
  pickedDocument: LocalFile | null;
  isDictationAvailable: boolean;
  /** The listener of the running dictation session. */
  dictationListener: DictationListener | null;
  orientationMode: OrientationMode;
  isFullscreen: boolean;
  crashUserId: string | null;
  recordedErrors: Error[];
  webViewMessages: string[];
}

export interface FakePlatform extends Platform {
  state: FakeDeviceState;
  files: FakeFileStore;
  openStorage(name: string): FakeStorage;
  setConnected(isConnected: boolean): void;
  /** Returns the `tabs` of another browser tab, for use as `{ ...platform, tabs }`. */
  openTab(): Tabs;
}

function createFakePermission(): FakePermission {
  const permission: FakePermission = {
    status: 'undetermined',
    promptResult: 'granted',
    promptCount: 0,
    getStatus: async () => permission.status,
    async request() {
      if (permission.status === 'undetermined') {
        permission.promptCount += 1;
        permission.status = permission.promptResult;
      }
      return permission.status;
    },
  };
  return permission;
}

function createDeviceState(): FakeDeviceState {
  return {
    appVersion: '1.0.0',
    locale: 'en-US',
    position: null,
    permissions: {
      location: createFakePermission(),
      camera: createFakePermission(),
      microphone: createFakePermission(),
    },
    pickedDocument: null,
    isDictationAvailable: true,
    dictationListener: null,
    orientationMode: 'default',
    isFullscreen: false,
    crashUserId: null,
    recordedErrors: [],
    webViewMessages: [],
  };
}

/** An in-memory platform. Passing the same one to a second app instance simulates a restart. */
export function createFakePlatform(clientKind: Platform['clientKind'] = 'phone'): FakePlatform {
  const state = createDeviceState();
  const files = createFakeFileStore();
  const databases = new Map<string, FakeStorage>();
  const openTab = createFakeTabGroup();
  const connectivityListeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;

  const isPhone = clientKind === 'phone';
  const createPhoto = () => files.createTemporaryFile(`${createUuid()}.jpg`);
  const hashPassword = async (password: string) => `hash:${[...password].reverse().join('')}`;

  return {
    state,
    files,
    clientKind,
    openTab,
    tabs: openTab(),
    openStorage(name) {
      const storage = databases.get(name) ?? createFakeStorage();
      databases.set(name, storage);
      return storage;
    },
    secureStorage: isPhone ? createFakeStorage() : null,
    passwordHasher: isPhone
      ? {
          hashPassword,
          verifyPassword: async (password, hash) => hash === (await hashPassword(password)),
        }
      : null,
    setConnected(value) {
      isConnected = value;
      connectivityListeners.forEach(listener => listener(value));
    },
    connectivity: {
      subscribe(listener) {
        connectivityListeners.add(listener);
        listener(isConnected);
        return () => connectivityListeners.delete(listener);
      },
    },
    random: {
      createBytes: byteCount => new Uint8Array(byteCount).map(() => Math.random() * 256),
      createUuid: () => createUuid(),
    },
    crashReporter: {
      setUserId(userId) {
        state.crashUserId = userId;
      },
      recordError: error => state.recordedErrors.push(error),
    },
    device: {
      getAppVersion: () => state.appVersion,
      getLocale: () => state.locale,
      openSettings: isPhone ? async () => {} : null,
      isAppCached: () => true,
      reloadApp: isPhone ? null : () => {},
      clearLocation() {},
      subscribeToInput: () => () => {},
    },
    display: {
      setOrientationMode(mode) {
        state.orientationMode = mode;
      },
      setFullscreen(isFullscreen) {
        state.isFullscreen = isFullscreen;
      },
    },
    location: {
      permission: state.permissions.location,
      getPosition: async () =>
        state.permissions.location.status === 'granted' ? state.position : null,
    },
    camera: { permission: state.permissions.camera, Viewfinder: createFakeViewfinder(createPhoto) },
    photoLibrary: { pickPhoto: async () => createPhoto() },
    microphone: {
      permission: state.permissions.microphone,
      dictation: {
        isAvailable: async () => state.isDictationAvailable,
        async start(_locale, listener) {
          state.dictationListener = listener;
          return {
            async stop() {
              state.dictationListener = null;
            },
          };
        },
      },
      startRecording: async () => ({
        stop: async () => files.createTemporaryFile(`${createUuid()}.m4a`),
      }),
    },
    documentPicker: { pickDocument: async () => state.pickedDocument },
    MapView: FakeMapView,
    PdfView: FakePdfView,
    Dialog,
    WebView: createFakeWebView(state.webViewMessages),
    DatePicker: FakeDatePicker,
  };
}
