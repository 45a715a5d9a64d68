import { useEffect, useState, type ComponentType, type ReactNode } from 'react';

/** Renders the loading state, or the error state if `onRetry` is set. */
type RenderFallback = (onRetry: (() => void) | null) => ReactNode;

/**
 * Returns a component whose code is loaded when it first mounts, or by its `preload`. It does not use `Suspense`, whose
 * low-priority retry the skeleton's animation starves on a slow device.
 */
export function createLazyComponent<Props extends object>(
  loadComponent: () => Promise<ComponentType<Props>>,
  renderFallback: RenderFallback,
) {
  // Shared by all instances, so that only the first one shows the fallback.
  let cachedComponent: ComponentType<Props> | null = null;

  async function preload() {
    cachedComponent ??= await loadComponent();
    return cachedComponent;
  }

  function LazyComponent(props: Props) {
    const [Component, setComponent] = useState(() => cachedComponent);
    const [hasFailed, setHasFailed] = useState(false);
    useEffect(() => {
      if (!Component && !hasFailed) {
        preload().then(
          component => setComponent(() => component),
          () => setHasFailed(true),
        );
      }
    }, [Component, hasFailed]);

    return Component ? (
      <Component {...props} />
    ) : (
      renderFallback(hasFailed ? () => setHasFailed(false) : null)
    );
  }
  return Object.assign(LazyComponent, { preload });
}
