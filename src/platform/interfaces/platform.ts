import type { DocumentPicker, FileStore } from './files';
import type { Location, MapView } from './location';
import type { Camera, Microphone, PhotoLibrary } from './media';
import type { KeyValueStorage, PasswordHasher, SecureStorage } from './storage';
import type { Connectivity, CrashReporter, Device, Display, Random, Tabs } from './system';
import type { DatePicker, Dialog, PdfView, WebView } from './views';

/** Every device capability that the app uses. An entry point passes one to `<App>`. */
export interface Platform {
  clientKind: 'phone' | 'web';
  /** Opens the database `name`. Each user's data has its own. */
  openStorage(name: string): KeyValueStorage;
  /** Null on the web, where the refresh token is an HttpOnly cookie. */
  secureStorage: SecureStorage | null;
  /** Null on the web, which has no offline unlock. */
  passwordHasher: PasswordHasher | null;
  tabs: Tabs;
  connectivity: Connectivity;
  random: Random;
  crashReporter: CrashReporter;
  device: Device;
  display: Display;
  location: Location;
  camera: Camera;
  photoLibrary: PhotoLibrary;
  microphone: Microphone;
  files: FileStore;
  documentPicker: DocumentPicker;
  /** Null if the build has no Google Maps key. */
  MapView: MapView | null;
  PdfView: PdfView;
  WebView: WebView;
  DatePicker: DatePicker;
  Dialog: Dialog;
}

export interface AppConfig {
  /** The API's absolute base URL, without a trailing slash. */
  apiUrl: string;
  /** The web client's origin. Invitation and password reset links start with it. */
  webUrl: string;
}
