import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ChoiceContext, ChoiceDialog, useChoiceState } from './ChoiceDialog';
import { LayerStack } from './LayerStack';
import { LayerContext, type Layer } from './Portal';
import { Toast, ToastContext, useToastState } from './Toast';

interface OverlayProviderProps {
  children: ReactNode;
  /** Hides open sheets and the toast, for example while the lock screen covers the app. */
  isSuspended?: boolean;
}

/** Hosts the sheets, confirm dialogs and toasts of `children`. */
export function OverlayProvider({ children, isSuspended = false }: OverlayProviderProps) {
  const [layersById, setLayersById] = useState<ReadonlyMap<string, Layer>>(new Map());
  const { toast, showToast, hideToast } = useToastState();
  const { request, requestChoice, answerRequest } = useChoiceState();

  const setLayer = useCallback((id: string, layer: Layer | null) => {
    setLayersById(current => {
      const next = new Map(current);
      if (layer) next.set(id, layer);
      else next.delete(id);
      return next;
    });
  }, []);

  const layers = isSuspended ? [] : [...layersById];
  const toastElement = toast && !isSuspended && <Toast {...toast} onHide={hideToast} />;
  return (
    <LayerContext.Provider value={setLayer}>
      <ToastContext.Provider value={showToast}>
        <ChoiceContext.Provider value={requestChoice}>
          <View className="flex-1">
            {/* A collapsable view would detach its native children whenever `aria-hidden` changes. */}
            <View collapsable={false} className="flex-1" aria-hidden={layers.length > 0}>
              {children}
            </View>
            {request && <ChoiceDialog request={request} onAnswer={answerRequest} />}
            {layers.length > 0 ? (
              <LayerStack layers={layers}>{toastElement}</LayerStack>
            ) : (
              toastElement
            )}
          </View>
        </ChoiceContext.Provider>
      </ToastContext.Provider>
    </LayerContext.Provider>
  );
}
