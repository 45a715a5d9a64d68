import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '../../components';
import { useCurrentUser, useRecord, useSyncRefresh } from '../../hooks';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { PhotoRows } from './PhotoRows';
import { ShelfCamera } from './ShelfCamera';
import { useVisitPhotos } from './useShelfPhotos';

export function VisitShelfScreen({ route }: ScreenProps<'VisitShelf'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const refreshRecords = useSyncRefresh();
  const user = useCurrentUser();
  const visit = useRecord('visits', route.params.visitId);
  const photos = useVisitPhotos(route.params.visitId);
  const [isCameraOpen, setIsCameraOpen] = useState(photos.length === 0);
  const canTakePhoto = visit?.status === 'open' && visit.userId === user.id;

  return (
    <Screen
      title={t('shelf.photos.title')}
      onRefresh={refreshRecords}
      footer={
        canTakePhoto && (
          <Button
            icon="camera-outline"
            label={t(photos.length > 0 ? 'shelf.photos.takeAnother' : 'shelf.photos.take')}
            onPress={() => setIsCameraOpen(true)}
            className="flex-1"
          />
        )
      }
    >
      {photos.length > 0 ? (
        <PhotoRows photos={photos} />
      ) : (
        <EmptyState
          icon="camera-outline"
          title={t('shelf.account.emptyTitle')}
          message={t(canTakePhoto ? 'shelf.photos.emptyMessage' : 'shelf.account.emptyMessage')}
        />
      )}
      {canTakePhoto && isCameraOpen && (
        <ShelfCamera
          visit={visit}
          onClose={() => setIsCameraOpen(false)}
          onQueued={photoId => navigation.navigate('ShelfResult', { photoId })}
        />
      )}
    </Screen>
  );
}
