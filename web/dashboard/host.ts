import {
  parseHostState,
  type HostState,
  type PageMessage,
} from '../../src/features/dashboards/messages';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(message: string): void };
  }
}

const INPUT_EVENT_NAMES = ['pointerdown', 'keydown', 'wheel'];
const INPUT_MESSAGE_INTERVAL_MS = 5_000;

/** The app that embeds the page: the phone's WebView, or the web client's iframe. */
export interface Host {
  send(message: PageMessage): void;
  subscribe(listener: (state: HostState) => void): () => void;
}

/**
 * Returns null if the page is open on its own. The server's `frame-ancestors` policy allows only
 * the web client as a parent window, so messages to the parent need no origin of their own.
 */
export function findHost(): Host | null {
  const webView = window.ReactNativeWebView;
  if (!webView && window.parent === window) {
    return null;
  }
  return {
    send(message) {
      const text = JSON.stringify(message);
      if (webView) {
        webView.postMessage(text);
      } else {
        window.parent.postMessage(text, '*');
      }
    },
    subscribe(listener) {
      function handleMessage(event: MessageEvent<string>) {
        const state = webView || event.source === window.parent ? parseHostState(event.data) : null;
        if (state) {
          listener(state);
        }
      }
      window.addEventListener('message', handleMessage);
      return () => window.removeEventListener('message', handleMessage);
    },
  };
}

/** Tells `host` about user input, which does not propagate out of a WebView or an iframe. */
export function forwardInput(host: Host) {
  let lastSentAt = -Infinity;
  function handleInput(event: Event) {
    if (event.timeStamp - lastSentAt >= INPUT_MESSAGE_INTERVAL_MS) {
      lastSentAt = event.timeStamp;
      host.send({ type: 'input' });
    }
  }
  for (const eventName of INPUT_EVENT_NAMES) {
    window.addEventListener(eventName, handleInput, { passive: true });
  }
}
