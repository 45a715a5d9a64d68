import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Card, EmptyState, ListRow, SkeletonList } from '../../../components';
import type { ShelfPhotoStatus } from '../../../features/shelf/status';
import { useIsOnline } from '../../../hooks';
import { useAppNavigation } from '../../../navigation';
import { useTheme } from '../../../theme';
import { usePhotoUploadState } from '../../photos';

interface AnalysisStateProps {
  photoId: string;
  status: ShelfPhotoStatus;
  /** Omitted when the user may only read. */
  onRetry?: () => void;
}

/** Explains why a photo has no counts to show. */
export function AnalysisState({ photoId, status, onRetry }: AnalysisStateProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const upload = usePhotoUploadState(photoId);

  if (status === 'rejected') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('shelf.progress.rejectedTitle')}
        message={upload.errorMessage ?? undefined}
        action={{
          label: t('shelf.progress.openPending'),
          variant: 'secondary',
          onPress: () => navigation.navigate('PendingChanges'),
        }}
      />
    );
  }
  if (status === 'failed') {
    return (
      <EmptyState
        icon="image-broken-variant"
        tone="danger"
        title={t('shelf.progress.failedTitle')}
        message={onRetry && t('shelf.progress.failedMessage')}
        action={
          onRetry && { label: t('common.actions.retry'), variant: 'secondary', onPress: onRetry }
        }
      />
    );
  }
  if (status === 'done') {
    return (
      <EmptyState
        icon="image-search-outline"
        title={t('shelf.result.emptyTitle')}
        message={onRetry && t('shelf.result.emptyMessage')}
      />
    );
  }
  if (status === 'waiting' || !isOnline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title={t('shelf.progress.offlineTitle')}
        message={t('shelf.progress.offlineMessage')}
      />
    );
  }
  return (
    <>
      <Card isPadded={false}>
        <ListRow
          leading={<ActivityIndicator color={colors.primary} aria-hidden />}
          title={t(`shelf.progress.${status}Title`)}
          subtitle={t(`shelf.progress.${status}Message`)}
        />
      </Card>
      <SkeletonList rowCount={2} />
    </>
  );
}
