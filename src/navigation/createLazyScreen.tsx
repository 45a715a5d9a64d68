import { useEffect, useState, type ComponentType } from 'react';

import { ErrorState, Screen, SkeletonList } from '../components';

/**
 * Returns a screen whose code is loaded when it first opens. It does not use `Suspense`, whose
 * low-priority retry the skeleton's animation starves on a slow device.
 */
export function createLazyScreen<Props extends object>(
  loadScreen: () => Promise<ComponentType<Props>>,
) {
  return function LazyScreen(props: Props) {
    const [LoadedScreen, setLoadedScreen] = useState<ComponentType<Props> | null>(null);
    const [hasFailed, setHasFailed] = useState(false);
    useEffect(() => {
      if (!hasFailed) {
        loadScreen().then(
          component => setLoadedScreen(() => component),
          () => setHasFailed(true),
        );
      }
    }, [hasFailed]);

    return LoadedScreen ? (
      <LoadedScreen {...props} />
    ) : (
      <Screen title="">
        {hasFailed ? <ErrorState onRetry={() => setHasFailed(false)} /> : <SkeletonList />}
      </Screen>
    );
  };
}
