import type { ReactNode } from 'react';
import { View } from 'react-native';
import { InertView } from '../InertView';
import { ChoiceContext, ChoiceDialog, useChoiceState } from './ChoiceDialog';
import { LayerView } from './LayerView';
import { LayerContext } from './Portal';
import { Toast, ToastContext, useToastState } from './Toast';
import { useLayers } from './useLayers';

interface OverlayProviderProps {
  children: ReactNode;
  /** Hides the layers and the toast, while the lock screen covers the app. Sheets keep their state. */
  isSuspended?: boolean;
}

/** Hosts the sheets, confirm dialogs and toasts of `children`. */
export function OverlayProvider({ children, isSuspended = false }: OverlayProviderProps) {
  const { entries, layerActions, removeLayer } = useLayers();
  const { toast, showToast, removeToast } = useToastState();
  const { request, requestChoice, answerRequest } = useChoiceState();

  // Unmounting a full-screen layer releases the camera.
  const mountedEntries = isSuspended ? entries.filter(({ layer }) => layer.isSheet) : entries;
  const topmostEntry = entries.filter(entry => !entry.isClosing).pop();
  return (
    <LayerContext.Provider value={layerActions}>
      <ToastContext.Provider value={showToast}>
        <ChoiceContext.Provider value={requestChoice}>
          <View className="flex-1 overflow-hidden">
            <InertView isInert={topmostEntry !== undefined} className="z-0 flex-1">
              {children}
            </InertView>
            {request && <ChoiceDialog request={request} onAnswer={answerRequest} />}
            {mountedEntries.map(entry => (
              <LayerView
                key={entry.id}
                {...entry}
                isTopmost={entry === topmostEntry && !isSuspended}
                isHidden={isSuspended}
                onClosed={removeLayer}
              />
            ))}
            {toast && !isSuspended && (
              <Toast
                key={toast.id}
                {...toast}
                isAtTop={topmostEntry?.layer.isSheet ?? false}
                onHidden={removeToast}
              />
            )}
          </View>
        </ChoiceContext.Provider>
      </ToastContext.Provider>
    </LayerContext.Provider>
  );
}
