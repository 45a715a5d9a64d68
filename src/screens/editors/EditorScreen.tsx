import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Notice, Screen } from '../../components';
import { useIsOnline } from '../../hooks';

interface EditorScreenProps {
  title: string;
  status: { submit: () => void; isSubmitting: boolean; errorMessage?: string | null };
  submitLabel?: string;
  headerActions?: ReactNode;
  /** A footer button before the one that saves. */
  secondaryAction?: ReactNode;
  children: ReactNode;
}

/** A form that saves only online. It says when there is no connection, or the server refused. */
export function EditorScreen({ status, children, ...props }: EditorScreenProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Screen
      title={props.title}
      actions={props.headerActions}
      subheader={
        !!status.errorMessage && (
          <View className="w-full max-w-[720px] self-center px-4 pt-4">
            <Notice tone="danger" message={status.errorMessage} />
          </View>
        )
      }
      footer={
        <>
          {props.secondaryAction}
          <Button
            label={props.submitLabel ?? t('common.actions.save')}
            isLoading={status.isSubmitting}
            isDisabled={!isOnline}
            onPress={status.submit}
            className="flex-1"
          />
        </>
      }
    >
      {!isOnline && (
        <Notice tone="warning" icon="cloud-off-outline" message={t('objectives.form.offline')} />
      )}
      {children}
    </Screen>
  );
}
