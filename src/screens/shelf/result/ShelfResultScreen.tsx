import { useTranslation } from 'react-i18next';

import { EmptyState, QueryState, Screen } from '../../../components';
import type { ScreenProps } from '../../../navigation';
import { toApiError } from '../../../services/apiError';
import { useShelfPhoto } from '../useShelfPhotos';
import { ShelfResult } from './ShelfResult';

export function ShelfResultScreen({ route }: ScreenProps<'ShelfResult'>) {
  const { t } = useTranslation();
  const { photo, query } = useShelfPhoto(route.params.photoId);
  const isNotFound = query.error !== undefined && toApiError(query.error).status === 404;
  if (photo && !isNotFound) return <ShelfResult key={photo.id} photo={photo} />;

  const missingState = (
    <EmptyState
      icon="image-off-outline"
      title={t('shelf.result.missingTitle')}
      message={t('shelf.result.missingMessage')}
    />
  );
  return (
    <Screen title={t('shelf.result.title')}>
      {isNotFound ? missingState : <QueryState query={query}>{() => missingState}</QueryState>}
    </Screen>
  );
}
