import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormTextField, Notice, Screen, useToast } from '../../components';
import { useSessionController } from '../../context/SessionContext';
import { changePasswordSchema, MIN_PASSWORD_LENGTH } from '../../features/auth/authSchemas';
import { useSubmission } from '../../hooks';
import { useChangePasswordMutation } from '../../services/generatedApi';
import { PASSWORD_INPUT_PROPS } from './components/credentialInputs';

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const sessionController = useSessionController();
  const [changePassword] = useChangePasswordMutation();
  const { submit, isSubmitting, errorMessage } = useSubmission();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(changePasswordSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const savePassword = handleSubmit(passwordChange =>
    submit(async () => {
      await changePassword({ passwordChange }).unwrap();
      sessionController.updateVerifier(passwordChange.newPassword);
      showToast({ message: t('auth.changePassword.saved') });
      navigation.goBack();
    }),
  );

  return (
    <Screen
      title={t('auth.changePassword.title')}
      footer={
        <Button
          label={t('auth.changePassword.submit')}
          onPress={savePassword}
          isLoading={isSubmitting}
          className="flex-1"
        />
      }
    >
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <FormTextField
        {...PASSWORD_INPUT_PROPS}
        control={control}
        name="currentPassword"
        label={t('auth.changePassword.currentPassword')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <FormTextField
        {...PASSWORD_INPUT_PROPS}
        control={control}
        name="newPassword"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint', { count: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        onSubmitEditing={() => savePassword()}
      />
      <Notice icon="shield-lock-outline" message={t('auth.changePassword.otherDevices')} />
    </Screen>
  );
}
