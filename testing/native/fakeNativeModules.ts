/**
 * Registers fakes of the libraries' native modules, so that an adapter's test runs the library's
 * own JavaScript. Import this module before the adapter.
 */
import { NativeModules } from 'react-native';

const eventEmitterMethods = { addListener: jest.fn(), removeListeners: jest.fn() };
const succeed = (...args: unknown[]) => (args.at(-1) as (error: false) => void)(false);

export const voiceModule = {
  ...eventEmitterMethods,
  startSpeech: jest.fn(succeed),
  stopSpeech: jest.fn(succeed),
  destroySpeech: jest.fn(succeed),
  isSpeechAvailable: jest.fn(),
};

export const permissionsModule = {
  checkMultiple: jest.fn(),
  requestMultiple: jest.fn(),
  check: jest.fn(),
  request: jest.fn(),
};

export const geolocationModule = {
  ...eventEmitterMethods,
  setConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
};

export const orientationModule = {
  ...eventEmitterMethods,
  lockToPortrait: jest.fn(),
  lockToLandscape: jest.fn(),
  unlockAllOrientations: jest.fn(),
};

export const imagePickerModule = { launchImageLibrary: jest.fn() };

export const documentPickerModule = {
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  isKnownType: () => ({ isKnown: true, UTType: 'com.adobe.pdf', mimeType: 'application/pdf' }),
  saveDocument: jest.fn(async (options: object) => options),
  writeDocuments: jest.fn(),
};

/** Passwords by service name. */
const keychainEntries = new Map<string, string>();

const keychainModule = {
  async setGenericPasswordForOptions(
    { service }: { service: string },
    _user: string,
    password: string,
  ) {
    keychainEntries.set(service, password);
    return { service };
  },
  getGenericPasswordForOptions: async ({ service }: { service: string }) =>
    keychainEntries.has(service) && { password: keychainEntries.get(service) },
  resetGenericPasswordForOptions: async ({ service }: { service: string }) =>
    keychainEntries.delete(service),
  getAllGenericPasswordServices: async () => [...keychainEntries.keys()],
};

/** File contents by path. */
export const diskFiles = new Map<string, string>();

/** Like iOS, it refuses to replace an existing file. */
async function copyFile(sourcePath: string, destinationPath: string) {
  const content = diskFiles.get(sourcePath);
  if (content === undefined || diskFiles.has(destinationPath)) {
    throw new Error(`Cannot copy ${sourcePath} to ${destinationPath}`);
  }
  diskFiles.set(destinationPath, content);
}

const listPaths = (directory: string) =>
  [...diskFiles.keys()].filter(path => path.startsWith(`${directory}/`));

export const fileSystemModule = {
  getConstants: () => ({
    CachesDirectoryPath: '/caches',
    DocumentDirectoryPath: '/documents',
    FileTypeRegular: 'file',
    FileTypeDirectory: 'directory',
  }),
  copyFile,
  async moveFile(sourcePath: string, destinationPath: string) {
    await copyFile(sourcePath, destinationPath);
    diskFiles.delete(sourcePath);
  },
  mkdir: async () => {},
  exists: async (path: string) => diskFiles.has(path) || listPaths(path).length > 0,
  unlink: async (path: string) => diskFiles.delete(path),
  stat: async (path: string) => ({ size: diskFiles.get(path)?.length, type: 'file' }),
  readDir: async (directory: string) =>
    listPaths(directory).map(path => ({
      path,
      name: path.slice(directory.length + 1),
      type: 'file',
    })),
  downloadFile: jest.fn(),
  onDownloadProgress: jest.fn((_listener: (progress: object) => void) => ({ remove() {} })),
};

Object.assign(NativeModules, {
  ImagePicker: imagePickerModule,
  Orientation: orientationModule,
  OrientationLocker: orientationModule,
  ReactNativeFs: fileSystemModule,
  RNCGeolocation: geolocationModule,
  RNDocumentPicker: documentPickerModule,
  RNKeychainManager: keychainModule,
  RNPermissions: permissionsModule,
  Voice: voiceModule,
});

beforeEach(() => {
  jest.clearAllMocks();
  keychainEntries.clear();
  diskFiles.clear();
});
