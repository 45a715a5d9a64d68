import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { createContext, useContext, useId, useLayoutEffect, type ReactNode } from 'react';

export interface Layer {
  content: ReactNode;
  onRequestClose: () => void;
}

/** Adds, updates or (with `null`) removes the layer with the given id. */
export const LayerContext = createContext<((id: string, layer: Layer | null) => void) | null>(null);

interface PortalProps {
  children: ReactNode;
  onRequestClose: () => void;
}

/**
 * Renders `children` in the nearest `OverlayProvider`. They see the contexts above that provider
 * and the caller's navigation contexts, but no other context in between.
 */
export function Portal({ children, onRequestClose }: PortalProps) {
  const id = useId();
  const setLayer = useContext(LayerContext);
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  if (!setLayer) throw new Error('Portal requires an OverlayProvider ancestor.');

  useLayoutEffect(() => {
    const content = (
      <NavigationContext.Provider value={navigation}>
        <NavigationRouteContext.Provider value={route}>{children}</NavigationRouteContext.Provider>
      </NavigationContext.Provider>
    );
    setLayer(id, { content, onRequestClose });
  }, [children, id, navigation, onRequestClose, route, setLayer]);
  useLayoutEffect(() => () => setLayer(id, null), [id, setLayer]);
  return null;
}
