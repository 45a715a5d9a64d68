import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormTextField, Notice, Sheet, Text } from '../../../components';
import { useSessionController } from '../../../context/SessionContext';
import { resetRequestSchema } from '../../../features/auth/authSchemas';
import { useSubmission } from '../../../hooks';
import { EMAIL_INPUT_PROPS } from './credentialInputs';

interface ForgotPasswordSheetProps {
  /** The initial value of the field. */
  email: string;
  onClose(): void;
}

export function ForgotPasswordSheet({ email, onClose }: ForgotPasswordSheetProps) {
  const { t } = useTranslation();
  const { authClient } = useSessionController();
  const { submit, isSubmitting, errorMessage } = useSubmission();
  const [recipient, setRecipient] = useState<string | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(resetRequestSchema),
    defaultValues: { email },
  });
  const requestLink = handleSubmit(values =>
    submit(async () => {
      await authClient.requestPasswordReset(values.email);
      setRecipient(values.email);
    }),
  );

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('auth.forgotPassword.title')}
      footer={
        <Button
          label={t(recipient ? 'common.actions.done' : 'auth.forgotPassword.submit')}
          onPress={recipient ? onClose : requestLink}
          isLoading={isSubmitting}
          className="flex-1"
        />
      }
    >
      {recipient ? (
        <Notice
          tone="success"
          icon="email-check-outline"
          title={t('auth.forgotPassword.sentTitle')}
          message={t('auth.forgotPassword.sentMessage', { email: recipient })}
        />
      ) : (
        <>
          <Text color="muted">{t('auth.forgotPassword.message')}</Text>
          {errorMessage && <Notice tone="danger" message={errorMessage} />}
          <FormTextField
            {...EMAIL_INPUT_PROPS}
            control={control}
            name="email"
            label={t('auth.email')}
            returnKeyType="send"
            onSubmitEditing={() => requestLink()}
          />
        </>
      )}
    </Sheet>
  );
}
