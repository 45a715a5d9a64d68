import { useTranslation } from 'react-i18next';

import { SectionTitle } from '../../components';
import { sortNewestFirst } from '../../features/shelf/history';
import { useMergedRecords } from '../../hooks';
import { useListPhotosQuery } from '../../services/generatedApi';
import type { VisitProps } from '../visits/VisitTask';
import { PhotoRows } from './PhotoRows';
import { useVisitPhotos } from './useShelfPhotos';

export function PastVisitShelf({ visit }: VisitProps) {
  const { t } = useTranslation();
  const fetched = useListPhotosQuery({ visitId: visit.id }).currentData?.items;
  const photos = useMergedRecords('shelfPhotos', useVisitPhotos(visit.id), fetched);
  if (photos.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('shelf.photos.title')} />
      <PhotoRows photos={sortNewestFirst(photos)} />
    </>
  );
}
