import { useCallback, useMemo, useState } from 'react';
import { useIsMotionEnabled } from '../../theme';
import type { Layer, LayerActions } from './Portal';

interface LayerEntry {
  id: string;
  layer: Layer;
  isClosing: boolean;
}

/** Holds the layers from bottom to top. A closed sheet remains until `removeLayer` is called. */
export function useLayers() {
  const isMotionEnabled = useIsMotionEnabled();
  const [entries, setEntries] = useState<LayerEntry[]>([]);

  const removeLayer = useCallback(
    (id: string) => setEntries(current => current.filter(entry => entry.id !== id)),
    [],
  );
  const layerActions = useMemo<LayerActions>(
    () => ({
      showLayer: (id, layer) =>
        setEntries(current => {
          const shownEntry = { id, layer, isClosing: false };
          return current.some(entry => entry.id === id)
            ? current.map(entry => (entry.id === id ? shownEntry : entry))
            : [...current, shownEntry];
        }),
      closeLayer: id =>
        setEntries(current =>
          current.flatMap(entry => {
            if (entry.id !== id) return entry;
            return isMotionEnabled && entry.layer.isSheet ? { ...entry, isClosing: true } : [];
          }),
        ),
    }),
    [isMotionEnabled],
  );
  return { entries, layerActions, removeLayer };
}
