import { useTranslation } from 'react-i18next';

import type { TagProps } from '../../components';
import { summarizeShelf } from '../../features/shelf/shares';
import { selectShelfPhotoStatus } from '../../features/shelf/status';
import { useAppSelector } from '../../hooks';
import { useFormatters } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import type { VisitProps, VisitTask } from '../visits/VisitTask';
import { STATUS_TONES } from './statusTones';
import { useCatalog, useVisitPhotos } from './useShelfPhotos';

const STATUSES_BY_URGENCY = [
  'rejected',
  'failed',
  'waiting',
  'uploading',
  'analysing',
  'done',
] as const;

export function useShelfTask({ visit }: VisitProps): VisitTask {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const navigation = useAppNavigation();
  const photos = useVisitPhotos(visit.id);
  const detections = photos.flatMap(photo => photo.detections);
  const { ourShare } = summarizeShelf(detections, useCatalog());
  const status = useAppSelector(state =>
    STATUSES_BY_URGENCY.find(value =>
      photos.some(photo => selectShelfPhotoStatus(state, photo) === value),
    ),
  );
  const tag: TagProps | undefined = status && {
    label: t(`shelf.statuses.${status}`),
    tone: STATUS_TONES[status],
  };
  const details = [t('shelf.photos.count', { count: photos.length })];
  if (ourShare !== null) {
    details.push(t('shelf.photos.ourShare', { share: formatPercent(ourShare) }));
  }

  return {
    title: t('shelf.photos.title'),
    subtitle: photos.length > 0 ? details.join(' · ') : t('shelf.photos.prompt'),
    icon: 'camera-outline',
    tone: 'success',
    tag,
    doneCount: Math.min(photos.length, 1),
    totalCount: 1,
    onPress: () => navigation.navigate('VisitShelf', { visitId: visit.id }),
  };
}
