import type { ComponentType } from 'react';

import { createLazyComponent, ErrorState, Screen, SkeletonList } from '../components';

/** Returns a screen whose code is loaded when it first opens. */
export function createLazyScreen<Props extends object>(
  loadScreen: () => Promise<ComponentType<Props>>,
) {
  return createLazyComponent(loadScreen, onRetry => (
    <Screen title="">{onRetry ? <ErrorState onRetry={onRetry} /> : <SkeletonList />}</Screen>
  ));
}
