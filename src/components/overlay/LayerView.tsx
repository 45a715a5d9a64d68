import { createContext, useContext, useEffect } from 'react';
import { usePlatform } from '../../platform';
import { MOTION_DURATION_MS } from '../../theme';
import { InertView } from '../InertView';
import { joinClasses } from '../joinClasses';
import type { Layer } from './Portal';

const LayerOpenContext = createContext(true);

/** Returns false while the surrounding layer plays its exit animation. */
export function useIsLayerOpen(): boolean {
  return useContext(LayerOpenContext);
}

interface LayerViewProps {
  id: string;
  layer: Layer;
  isClosing: boolean;
  isTopmost: boolean;
  isHidden: boolean;
  /** Called when the exit animation has ended. */
  onClosed: (id: string) => void;
}

/**
 * A plain view and not a `Modal`, because iOS cannot present a modal or a system picker while
 * another modal is presented or dismissing.
 */
export function LayerView({ id, layer, isClosing, isTopmost, isHidden, onClosed }: LayerViewProps) {
  const { Dialog } = usePlatform();
  useEffect(() => {
    if (!isClosing) return undefined;
    const timer = setTimeout(() => onClosed(id), MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [id, isClosing, onClosed]);

  return (
    <InertView
      isInert={!isTopmost}
      className={joinClasses('absolute inset-0', isHidden ? 'opacity-0' : 'opacity-100')}
    >
      <Dialog
        isOpen={!isClosing && !isHidden}
        accessibilityLabel={layer.title}
        onRequestClose={layer.onRequestClose}
      >
        <LayerOpenContext.Provider value={!isClosing}>{layer.content}</LayerOpenContext.Provider>
      </Dialog>
    </InertView>
  );
}
