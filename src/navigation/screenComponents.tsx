import type { ComponentType } from 'react';

import { createLazyComponent, ErrorState, Screen, SkeletonList } from '../components';
import { ROUTE_NAMES, ROUTES } from './routes';
import type { AppParams } from './types';

/** Leaves the first screen time to load its data. */
const PRELOAD_DELAY_MS = 2000;
/** Lets input be handled between two screens. */
const PRELOAD_INTERVAL_MS = 50;

type ScreenComponent = ComponentType & { preload?: () => Promise<unknown> };

function createScreenComponent(name: keyof AppParams): ScreenComponent {
  const route = ROUTES[name];
  // `RouteTable` has checked each component against the params of its own route.
  if ('component' in route) return route.component as ComponentType;
  return createLazyComponent(route.loadComponent as () => Promise<ComponentType>, onRetry => (
    <Screen title="">{onRetry ? <ErrorState onRetry={onRetry} /> : <SkeletonList />}</Screen>
  ));
}

export const SCREENS = ROUTE_NAMES.map(name => ({ name, component: createScreenComponent(name) }));

/**
 * Loads the code of the screens that every user can open, one at a time, so that they later open
 * without a skeleton. Returns a function that stops it.
 */
export function preloadScreens(): () => void {
  const remainingScreens = SCREENS.filter(({ name }) => ROUTES[name].access === 'everyone');
  const preloadNextScreen = () => {
    // A screen that fails to load shows its own error state when it opens.
    Promise.allSettled([remainingScreens.shift()?.component.preload?.()]);
    if (remainingScreens.length > 0) timer = setTimeout(preloadNextScreen, PRELOAD_INTERVAL_MS);
  };
  let timer = setTimeout(preloadNextScreen, PRELOAD_DELAY_MS);
  return () => clearTimeout(timer);
}
