import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormTextField, Notice } from '../../components';
import { useSessionController } from '../../context/SessionContext';
import { MIN_PASSWORD_LENGTH, newPasswordSchema } from '../../features/auth/authSchemas';
import type { PasswordLink } from '../../features/auth/passwordLinks';
import { useSubmission } from '../../hooks';
import { AuthPage } from './components/AuthPage';
import { FIRST_INPUT_PROPS, PASSWORD_INPUT_PROPS } from './components/credentialInputs';

interface SetPasswordScreenProps {
  link: PasswordLink;
  onClose(): void;
}

/** Accepts an invitation or completes a password reset, and signs the user in. */
export function SetPasswordScreen({ link, onClose }: SetPasswordScreenProps) {
  const { t } = useTranslation();
  const sessionController = useSessionController();
  const { submit, isSubmitting, errorMessage } = useSubmission();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(newPasswordSchema),
    defaultValues: { newPassword: '' },
  });
  const savePassword = handleSubmit(({ newPassword }) =>
    submit(async () => {
      await sessionController.redeemLink(link, newPassword);
      onClose();
    }),
  );

  return (
    <AuthPage title={t(`auth.${link.purpose}.title`)} subtitle={t(`auth.${link.purpose}.subtitle`)}>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <FormTextField
        {...PASSWORD_INPUT_PROPS}
        {...FIRST_INPUT_PROPS}
        control={control}
        name="newPassword"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint', { count: MIN_PASSWORD_LENGTH })}
        icon="lock-outline"
        autoComplete="new-password"
        onSubmitEditing={() => savePassword()}
      />
      <Button
        label={t(`auth.${link.purpose}.submit`)}
        onPress={savePassword}
        isLoading={isSubmitting}
      />
      <Button variant="text" label={t('auth.backToSignIn')} onPress={onClose} className="-my-2" />
    </AuthPage>
  );
}
