import { useEffect, useEffectEvent, useState } from 'react';

import { useSessionState } from '../context/SessionContext';
import { usePlatform } from '../platform';
import { StopCandidateList } from '../screens/plan/AddStopsSheet';
import { ROUTES } from './routes';
import { SCREENS } from './screenComponents';

/** Leaves a signed-in user's first screen time to render and fetch its data. */
const SIGNED_IN_DELAY_MS = 1500;
/** Lets input be handled between two screens. */
const INTERVAL_MS = 20;

/** The components that must open without a connection. */
const OFFLINE_COMPONENTS = [
  ...SCREENS.filter(({ name }) => ROUTES[name].access === 'everyone').map(
    ({ component }) => component,
  ),
  StopCandidateList,
];

/** Never rejects: a component that fails to load shows its own error state when it opens. */
async function preloadComponents(components: typeof OFFLINE_COMPONENTS): Promise<void> {
  await Promise.allSettled(components.map(component => component.preload?.()));
}

/**
 * Loads the offline components one at a time. They then open without a skeleton and, in a browser,
 * after a deployment has replaced their files.
 */
export function useScreenPreloading(): void {
  const { status } = useSessionState();
  const isSessionKnown = status !== 'loading';
  const getDelayMs = useEffectEvent(() => (status === 'signedIn' ? SIGNED_IN_DELAY_MS : 0));

  useEffect(() => {
    if (!isSessionKnown) return undefined;
    const remainingComponents = [...OFFLINE_COMPONENTS];
    const preloadNextComponent = () => {
      preloadComponents(remainingComponents.splice(0, 1));
      if (remainingComponents.length > 0) timer = setTimeout(preloadNextComponent, INTERVAL_MS);
    };
    let timer = setTimeout(preloadNextComponent, getDelayMs());
    return () => clearTimeout(timer);
  }, [isSessionKnown]);
}

/** Returns false while a browser without a cached client is downloading the offline components. */
export function useAreScreensAvailable(): boolean {
  const { device } = usePlatform();
  const [areAvailable, setAreAvailable] = useState(() => device.isAppCached());

  useEffect(() => {
    if (!areAvailable) preloadComponents(OFFLINE_COMPONENTS).then(() => setAreAvailable(true));
  }, [areAvailable]);
  return areAvailable;
}
