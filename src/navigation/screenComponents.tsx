import type { ComponentType } from 'react';

import { createLazyComponent, ErrorState, Screen, SkeletonList } from '../components';
import { ROUTE_NAMES, ROUTES } from './routes';
import type { AppParams } from './types';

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
