import { lazy, Suspense, type ComponentType } from 'react';

import { Screen, SkeletonList } from '../components';

/** Returns a screen whose code is loaded when it first opens. */
export function createLazyScreen<Props extends object>(
  loadScreen: () => Promise<ComponentType<Props>>,
) {
  const LoadedScreen = lazy(async () => ({ default: await loadScreen() }));
  return function LazyScreen(props: Props) {
    return (
      <Suspense
        fallback={
          <Screen title="">
            <SkeletonList />
          </Screen>
        }
      >
        <LoadedScreen {...props} />
      </Suspense>
    );
  };
}
