import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { createContext, useContext, useId, useLayoutEffect, type ReactNode } from 'react';

export interface Layer {
  content: ReactNode;
  title: string;
  /** A sheet has an exit animation, and stays mounted below the lock screen. */
  isSheet: boolean;
  onRequestClose: () => void;
}

export interface LayerActions {
  /** Adds the layer `id` at the top, or updates it in place. */
  showLayer: (id: string, layer: Layer) => void;
  closeLayer: (id: string) => void;
}

export const LayerContext = createContext<LayerActions | null>(null);

interface PortalProps extends Omit<Layer, 'content'> {
  children: ReactNode;
}

/**
 * Renders `children` in the nearest `OverlayProvider`. They see the contexts above that provider
 * and the caller's navigation contexts, but no other context in between.
 */
export function Portal({ children, title, isSheet, onRequestClose }: PortalProps) {
  const id = useId();
  const layerActions = useContext(LayerContext);
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  if (!layerActions) throw new Error('Portal requires an OverlayProvider ancestor.');

  useLayoutEffect(() => {
    const content = (
      <NavigationContext.Provider value={navigation}>
        <NavigationRouteContext.Provider value={route}>{children}</NavigationRouteContext.Provider>
      </NavigationContext.Provider>
    );
    layerActions.showLayer(id, { content, title, isSheet, onRequestClose });
  }, [children, id, isSheet, layerActions, navigation, onRequestClose, route, title]);
  useLayoutEffect(() => () => layerActions.closeLayer(id), [id, layerActions]);
  return null;
}
