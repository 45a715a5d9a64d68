import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, View } from 'react-native';

import { Avatar, Button, Card, FormTextField, ListRow, Notice } from '../../components';
import { useSessionController } from '../../context/SessionContext';
import { unlockSchema } from '../../features/auth/authSchemas';
import { useCurrentUser, useSubmission } from '../../hooks';
import { AuthPage } from './components/AuthPage';
import { FIRST_INPUT_PROPS, PASSWORD_INPUT_PROPS } from './components/credentialInputs';
import { ForgotPasswordSheet } from './components/ForgotPasswordSheet';
import { useSignOut } from './useSignOut';

/** Keeps the keyboard and Android's back button away from the screen below the lock. */
function useInputCapture(): void {
  useEffect(() => {
    if (Platform.OS === 'web') {
      return undefined;
    }
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

export function LockScreen() {
  const { t } = useTranslation();
  const sessionController = useSessionController();
  const user = useCurrentUser();
  const signOut = useSignOut();
  const { submit, isSubmitting, errorMessage } = useSubmission();
  const [isResetOpen, setIsResetOpen] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(unlockSchema),
    defaultValues: { password: '' },
  });
  const unlock = handleSubmit(({ password }) => submit(() => sessionController.unlock(password)));
  useInputCapture();

  return (
    <AuthPage title={t('auth.lock.title')} subtitle={t('auth.lock.subtitle')}>
      <Card isPadded={false}>
        <ListRow leading={<Avatar name={user.name} />} title={user.name} subtitle={user.email} />
      </Card>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <FormTextField
        {...PASSWORD_INPUT_PROPS}
        {...FIRST_INPUT_PROPS}
        control={control}
        name="password"
        label={t('auth.password')}
        icon="lock-outline"
        onSubmitEditing={() => unlock()}
      />
      <Button label={t('auth.lock.submit')} onPress={unlock} isLoading={isSubmitting} />
      <View className="-my-2 flex-row flex-wrap justify-between gap-x-4">
        <Button
          variant="text"
          label={t('auth.forgotPassword.link')}
          onPress={() => setIsResetOpen(true)}
        />
        <Button variant="text" label={t('common.navigation.signOut')} onPress={signOut} />
      </View>
      {isResetOpen && (
        <ForgotPasswordSheet email={user.email} onClose={() => setIsResetOpen(false)} />
      )}
    </AuthPage>
  );
}
