import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ComponentType } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormTextField, Notice } from '../../components';
import { useSessionController } from '../../context/SessionContext';
import { signInSchema } from '../../features/auth/authSchemas';
import { useSubmission } from '../../hooks';
import { AuthPage } from './components/AuthPage';
import {
  EMAIL_INPUT_PROPS,
  FIRST_INPUT_PROPS,
  PASSWORD_INPUT_PROPS,
} from './components/credentialInputs';
import { ForgotPasswordSheet } from './components/ForgotPasswordSheet';

export interface SignInAccessoryProps {
  signIn(email: string, password: string): Promise<void>;
}

interface SignInScreenProps {
  accessory?: ComponentType<SignInAccessoryProps>;
}

export function SignInScreen({ accessory: Accessory }: SignInScreenProps) {
  const { t } = useTranslation();
  const sessionController = useSessionController();
  const { submit, isSubmitting, errorMessage } = useSubmission();
  const [isResetOpen, setIsResetOpen] = useState(false);
  const { control, handleSubmit, setFocus, getValues } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });

  const signIn = (email: string, password: string) =>
    submit(() => sessionController.signIn(email, password));
  const submitForm = handleSubmit(({ email, password }) => signIn(email, password));

  return (
    <AuthPage title={t('auth.signIn.title')} subtitle={t('auth.signIn.subtitle')}>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        {...FIRST_INPUT_PROPS}
        control={control}
        name="email"
        label={t('auth.email')}
        icon="email-outline"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        {...PASSWORD_INPUT_PROPS}
        control={control}
        name="password"
        label={t('auth.password')}
        icon="lock-outline"
        onSubmitEditing={() => submitForm()}
      />
      <Button label={t('auth.signIn.submit')} onPress={submitForm} isLoading={isSubmitting} />
      <Button
        variant="text"
        label={t('auth.forgotPassword.link')}
        onPress={() => setIsResetOpen(true)}
        className="-my-2"
      />
      {Accessory && <Accessory signIn={signIn} />}
      {isResetOpen && (
        <ForgotPasswordSheet email={getValues('email')} onClose={() => setIsResetOpen(false)} />
      )}
    </AuthPage>
  );
}
