import { createContext, memo, useCallback, useContext, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../Button';
import { Text } from '../Text';
import { Sheet } from './Sheet';

interface ChoiceRequest<Value extends string = string> {
  title: string;
  message: string;
  choices: { value: Value; label: string; variant?: ButtonProps['variant'] }[];
}

interface ConfirmRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type RequestChoice = <Value extends string>(request: ChoiceRequest<Value>) => Promise<Value | null>;

export const ChoiceContext = createContext<RequestChoice | null>(null);

/** Returns a function that opens a dialog and resolves to the choice, or null if it is dismissed. */
export function useChoice(): RequestChoice {
  const requestChoice = useContext(ChoiceContext);
  if (!requestChoice) throw new Error('useChoice requires an OverlayProvider ancestor.');
  return requestChoice;
}

/** Returns a function that opens a dialog and resolves to true if the user confirms. */
export function useConfirm() {
  const { t } = useTranslation();
  const requestChoice = useChoice();
  return useCallback(
    async ({ title, message, confirmLabel, cancelLabel, isDestructive }: ConfirmRequest) => {
      const choice = await requestChoice({
        title,
        message,
        choices: [
          {
            value: 'cancel',
            label: cancelLabel ?? t('common.actions.cancel'),
            variant: 'secondary',
          },
          { value: 'confirm', label: confirmLabel, variant: isDestructive ? 'danger' : 'primary' },
        ],
      });
      return choice === 'confirm';
    },
    [requestChoice, t],
  );
}

export function useChoiceState() {
  const [request, setRequest] = useState<ChoiceRequest | null>(null);
  const resolveRef = useRef<(value: string | null) => void>(undefined);

  const requestChoice = useCallback<RequestChoice>(nextRequest => {
    resolveRef.current?.(null);
    setRequest(nextRequest);
    return new Promise(resolve => {
      resolveRef.current = value =>
        resolve(nextRequest.choices.find(choice => choice.value === value)?.value ?? null);
    });
  }, []);
  const answerRequest = useCallback((value: string | null) => {
    setRequest(null);
    resolveRef.current?.(value);
  }, []);
  return { request, requestChoice, answerRequest };
}

interface ChoiceDialogProps {
  request: ChoiceRequest;
  onAnswer: (value: string | null) => void;
}

// Memoized because each render updates a layer, which renders the parent `OverlayProvider` again.
export const ChoiceDialog = memo(function ChoiceSheet({ request, onAnswer }: ChoiceDialogProps) {
  const isRow = request.choices.length <= 2;
  const buttons = request.choices.map(({ value, label, variant }) => (
    <Button
      key={value}
      label={label}
      variant={variant}
      onPress={() => onAnswer(value)}
      className={isRow ? 'flex-1' : undefined}
    />
  ));
  return (
    <Sheet
      isOpen
      title={request.title}
      onClose={() => onAnswer(null)}
      footer={isRow ? buttons : <View className="flex-1 gap-2">{buttons}</View>}
    >
      <Text color="muted">{request.message}</Text>
    </Sheet>
  );
});
