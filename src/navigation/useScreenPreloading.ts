import { useEffect, useEffectEvent } from 'react';

import { useSessionState } from '../context/SessionContext';
import { ROUTES } from './routes';
import { SCREENS } from './screenComponents';

/** Leaves a signed-in user's first screen time to render and fetch its data. */
const SIGNED_IN_DELAY_MS = 1500;
/** Lets input be handled between two screens. */
const INTERVAL_MS = 20;

/**
 * Loads the code of the screens that every user can open, one at a time. They then open without a
 * skeleton and, in a browser, without a connection or after a deployment has replaced their files.
 */
export function useScreenPreloading(): void {
  const { status } = useSessionState();
  const isSessionKnown = status !== 'loading';
  const getDelayMs = useEffectEvent(() => (status === 'signedIn' ? SIGNED_IN_DELAY_MS : 0));

  useEffect(() => {
    if (!isSessionKnown) return undefined;
    const remainingScreens = SCREENS.filter(({ name }) => ROUTES[name].access === 'everyone');
    const preloadNextScreen = () => {
      // A screen that fails to load shows its own error state when it opens.
      Promise.allSettled([remainingScreens.shift()?.component.preload?.()]);
      if (remainingScreens.length > 0) timer = setTimeout(preloadNextScreen, INTERVAL_MS);
    };
    let timer = setTimeout(preloadNextScreen, getDelayMs());
    return () => clearTimeout(timer);
  }, [isSessionKnown]);
}
