import { createContext, memo, useCallback, useContext, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Text } from '../Text';
import { Sheet } from './Sheet';

export interface ConfirmRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type RequestConfirmation = (request: ConfirmRequest) => Promise<boolean>;

export const ConfirmContext = createContext<RequestConfirmation | null>(null);

/** Returns a function that opens a dialog and resolves to true if the user confirms. */
export function useConfirm(): RequestConfirmation {
  const requestConfirmation = useContext(ConfirmContext);
  if (!requestConfirmation) throw new Error('useConfirm requires an OverlayProvider ancestor.');
  return requestConfirmation;
}

export function useConfirmState() {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const resolveRef = useRef<(isConfirmed: boolean) => void>(undefined);

  const requestConfirmation = useCallback<RequestConfirmation>(nextRequest => {
    resolveRef.current?.(false);
    setRequest(nextRequest);
    return new Promise(resolve => {
      resolveRef.current = resolve;
    });
  }, []);
  const answerRequest = useCallback((isConfirmed: boolean) => {
    setRequest(null);
    resolveRef.current?.(isConfirmed);
  }, []);
  return { request, requestConfirmation, answerRequest };
}

interface ConfirmDialogProps {
  request: ConfirmRequest;
  onAnswer: (isConfirmed: boolean) => void;
}

// Memoized because each render updates a layer, which renders the parent `OverlayProvider` again.
export const ConfirmDialog = memo(function ConfirmSheet({ request, onAnswer }: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen
      title={request.title}
      onClose={() => onAnswer(false)}
      footer={
        <>
          <Button
            variant="secondary"
            label={request.cancelLabel ?? t('common.actions.cancel')}
            onPress={() => onAnswer(false)}
            className="flex-1"
          />
          <Button
            variant={request.isDestructive ? 'danger' : 'primary'}
            label={request.confirmLabel}
            onPress={() => onAnswer(true)}
            className="flex-1"
          />
        </>
      }
    >
      <Text color="muted">{request.message}</Text>
    </Sheet>
  );
});
