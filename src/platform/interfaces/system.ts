export type Unsubscribe = () => void;

/** `undetermined` means that a request shows the system prompt; `denied` means that it does not. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'unavailable';

export interface Permission {
  /** Reads the status without a prompt. */
  getStatus(): Promise<PermissionStatus>;
  /** Shows the system prompt if the status is `undetermined`. */
  request(): Promise<Exclude<PermissionStatus, 'undetermined'>>;
}

/** Coordinates browser tabs. On the phone, locks are in-process and a broadcast has no receiver. */
export interface Tabs {
  /** Runs `task` once no other holder of `lockName` remains. Locks are not reentrant. */
  runExclusive<Result>(lockName: string, task: () => Promise<Result>): Promise<Result>;
  /** Sends `message` to every other tab. */
  broadcast(channelName: string, message: string): void;
  subscribe(channelName: string, listener: (message: string) => void): Unsubscribe;
}

/** The operating system's view of the network. It can be wrong in either direction. */
export interface Connectivity {
  /** Calls `listener` with the current state and then with every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface Random {
  createBytes(byteCount: number): Uint8Array;
  createUuid(): string;
}

export interface CrashReporter {
  setUserId(userId: string | null): void;
  recordError(error: Error): void;
}

export interface Device {
  getAppVersion(): string;
  /** Returns a BCP 47 tag, such as `es-MX`. */
  getLocale(): string;
  /** Opens the app's page in the system settings. Null where no such page exists. */
  openSettings: (() => Promise<void>) | null;
  /** Whether the app's code loads without a connection. A browser needs its service worker for that. */
  isAppCached(): boolean;
  /** Loads the deployed version of the web client. Null on the phone, which updates in a store. */
  reloadApp: (() => void) | null;
  /** Sets the browser's address to the root, without navigating. It does nothing on the phone. */
  clearLocation(): void;
  /** Reports keyboard, pointer and wheel input in the browser. It never fires on the phone. */
  subscribeToInput(listener: () => void): Unsubscribe;
}

/** `default` is portrait on phones and unrestricted on tablets. */
export type OrientationMode = 'default' | 'unlocked' | 'landscape';

export interface Display {
  setOrientationMode(mode: OrientationMode): void;
  /** Hides the status bar on the phone and the browser's controls on the web. */
  setFullscreen(isFullscreen: boolean): void;
}
