import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Hero, Screen } from '../../components';
import { summarizeShelf } from '../../features/shelf/shares';
import type { ShelfPhoto } from '../../features/shelf/types';
import { useCurrentUser, useRecord, useSyncRefresh } from '../../hooks';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { PhotoRows } from './PhotoRows';
import { ShareCard } from './ShareCard';
import { ShelfCamera } from './ShelfCamera';
import { useBrandStyles } from './useBrandStyles';
import { useCatalog, useVisitPhotos } from './useShelfPhotos';

/** The share over all of a visit's photos, as on the visit's own row. */
function VisitShare({ photos }: { photos: ShelfPhoto[] }) {
  const summary = summarizeShelf(
    photos.flatMap(photo => photo.detections),
    useCatalog(),
  );
  const brandStyles = useBrandStyles(summary.brands.map(({ brand }) => brand));
  if (summary.ourShare === null) return null;
  return (
    <ShareCard summary={summary} brands={summary.brands} brandStyles={brandStyles} change={null} />
  );
}

export function VisitShelfScreen({ route }: ScreenProps<'VisitShelf'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const refreshRecords = useSyncRefresh();
  const user = useCurrentUser();
  const visit = useRecord('visits', route.params.visitId);
  const photos = useVisitPhotos(route.params.visitId);
  const account = useRecord('accounts', visit?.accountId);
  const hasPhotos = photos.length > 0;
  const [isCameraOpen, setIsCameraOpen] = useState(!hasPhotos);
  const canTakePhoto = visit?.status === 'open' && visit.userId === user.id;

  return (
    <Screen
      title={t('shelf.photos.title')}
      hero={account && <Hero title={account.name} />}
      onRefresh={refreshRecords}
      footer={
        canTakePhoto && (
          <>
            <Button
              variant={hasPhotos ? 'secondary' : 'primary'}
              icon="camera-outline"
              label={t(hasPhotos ? 'shelf.photos.another' : 'shelf.photos.take')}
              onPress={() => setIsCameraOpen(true)}
              className="grow"
            />
            {hasPhotos && (
              <Button
                label={t('objectives.backToVisit')}
                onPress={navigation.goBack}
                className="shrink grow"
              />
            )}
          </>
        )
      }
    >
      {hasPhotos ? (
        <>
          <VisitShare photos={photos} />
          <PhotoRows photos={photos} />
        </>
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
