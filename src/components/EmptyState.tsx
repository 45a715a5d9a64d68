import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Tone } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'variant' | 'isLoading'>;
  /** Renders one card row, for a section among others. */
  isCompact?: boolean;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  isCompact,
  children,
}: EmptyStateProps) {
  if (isCompact) {
    return (
      <Card isPadded={false}>
        <ListRow
          icon={icon}
          tone={tone ?? 'neutral'}
          title={title}
          subtitle={message}
          actions={action && <Button {...action} variant="text" className="max-w-[120px] px-1" />}
        />
      </Card>
    );
  }
  return (
    <View className="grow items-center justify-center px-6 py-10">
      <IconTile icon={icon} tone={tone} size="large" />
      <Text role="heading" variant="title" className="mt-5 max-w-[400px] text-center">
        {title}
      </Text>
      {!!message && (
        <Text color="muted" className="mt-2.5 max-w-[340px] text-center">
          {message}
        </Text>
      )}
      {action && <Button {...action} className="mt-5 min-w-[132px]" />}
      {children && <View className="mt-3 items-center gap-2">{children}</View>}
    </View>
  );
}

interface FailureStateProps {
  message?: string;
  onRetry?: () => void;
  isCompact?: boolean;
}

export function ErrorState({ message, onRetry, isCompact }: FailureStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.states.errorTitle')}
      message={message ?? t('common.states.errorMessage')}
      action={
        onRetry && { label: t('common.actions.retry'), variant: 'secondary', onPress: onRetry }
      }
      isCompact={isCompact}
    />
  );
}

export function OfflineState({
  icon = 'cloud-off-outline',
  message,
  onRetry,
  isCompact,
}: FailureStateProps & { icon?: IconName }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={icon}
      title={t('common.states.offlineTitle')}
      message={message ?? (isCompact ? undefined : t('common.states.offlineMessage'))}
      action={
        onRetry && { label: t('common.actions.retry'), variant: 'secondary', onPress: onRetry }
      }
      isCompact={isCompact}
    />
  );
}
