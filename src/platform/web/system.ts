import type { Connectivity, CrashReporter, Device, Display, Tabs } from '../interfaces/system';

const INPUT_EVENT_TYPES = ['keydown', 'pointerdown', 'wheel'];

export function createTabs(): Tabs {
  // One channel object per name, because a second object in the same tab would receive its posts.
  const channels = new Map<string, BroadcastChannel>();

  function getChannel(channelName: string): BroadcastChannel {
    const channel = channels.get(channelName) ?? new BroadcastChannel(channelName);
    channels.set(channelName, channel);
    return channel;
  }

  return {
    runExclusive: async (lockName, task) => navigator.locks.request(lockName, task),
    broadcast: (channelName, message) => getChannel(channelName).postMessage(message),
    subscribe(channelName, listener) {
      const handleMessage = (event: MessageEvent<string>) => listener(event.data);
      getChannel(channelName).addEventListener('message', handleMessage);
      return () => getChannel(channelName).removeEventListener('message', handleMessage);
    },
  };
}

function listenOnWindow(eventTypes: string[], listener: () => void) {
  const controller = new AbortController();
  const options = { capture: true, passive: true, signal: controller.signal };
  eventTypes.forEach(type => window.addEventListener(type, () => listener(), options));
  return () => controller.abort();
}

export const connectivity: Connectivity = {
  subscribe(listener) {
    listener(navigator.onLine);
    return listenOnWindow(['online', 'offline'], () => listener(navigator.onLine));
  },
};

/** Crashlytics has no web SDK, so errors go to the browser console. */
export const crashReporter: CrashReporter = {
  setUserId() {},
  recordError: error => console.error(error),
};

/** Reloads once the service worker holds the deployed version, which a plain reload would skip. */
async function reloadApp(): Promise<void> {
  const registration = await navigator.serviceWorker?.getRegistration();
  await Promise.allSettled([registration?.update()]);
  const worker = registration?.installing ?? registration?.waiting;
  if (!worker) {
    window.location.reload();
    return;
  }
  worker.addEventListener('statechange', () => {
    if (worker.state === 'activated' || worker.state === 'redundant') {
      window.location.reload();
    }
  });
}

export function createDevice(appVersion: string): Device {
  return {
    getAppVersion: () => appVersion,
    getLocale: () => navigator.language,
    openSettings: null,
    isAppCached: () => Boolean(navigator.serviceWorker?.controller),
    reloadApp,
    clearLocation: () => window.history.replaceState(null, '', '/'),
    subscribeToInput: listener => listenOnWindow(INPUT_EVENT_TYPES, listener),
  };
}

export const display: Display = {
  // A browser follows the device's own rotation setting.
  setOrientationMode() {},
  setFullscreen(isFullscreen) {
    if (!document.fullscreenEnabled || isFullscreen === (document.fullscreenElement !== null)) {
      return;
    }
    const change = isFullscreen
      ? document.documentElement.requestFullscreen()
      : document.exitFullscreen();
    // The browser refuses without a recent user gesture; the page then stays in its window.
    change.catch(() => {});
  },
};
