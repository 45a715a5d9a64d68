import moment from 'moment';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, Tag } from '../../components';
import { needsCheck, summarizeShelf } from '../../features/shelf/shares';
import type { ShelfPhoto } from '../../features/shelf/types';
import { getShelfPhotoSource } from '../../features/shelf/writes';
import { useFormatters } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { Photo } from '../photos';
import { STATUS_TONES } from './statusTones';
import { useCatalog, usePhotoStatus } from './useShelfPhotos';

function PhotoRow({ photo }: { photo: ShelfPhoto }) {
  const { t } = useTranslation();
  const { formatDate, formatPercent, formatTime } = useFormatters();
  const navigation = useAppNavigation();
  const status = usePhotoStatus(photo);
  const { ourShare, totalFacings } = summarizeShelf(photo.detections, useCatalog());
  const section = t(`shelf.sections.${photo.section}`);
  const isToday = moment(photo.takenAt).isSame(moment(), 'day');

  function describeCounts(): string | undefined {
    if (ourShare === null) return status === 'done' ? t('shelf.result.emptyTitle') : undefined;
    const share = t('shelf.photos.ourShare', { share: formatPercent(ourShare) });
    return `${t('shelf.facings', { count: totalFacings })} · ${share}`;
  }

  function renderTag() {
    if (status !== 'done') {
      return <Tag label={t(`shelf.statuses.${status}`)} tone={STATUS_TONES[status]} />;
    }
    return photo.detections.some(needsCheck) ? (
      <Tag label={t('shelf.result.check')} tone="warning" />
    ) : undefined;
  }

  return (
    <ListRow
      title={`${section} · ${isToday ? formatTime(photo.takenAt) : formatDate(photo.takenAt)}`}
      subtitle={describeCounts()}
      leading={
        <Photo
          {...getShelfPhotoSource(photo.id)}
          variant="thumbnail"
          hasUploadBadge={false}
          accessibilityLabel={t('shelf.photos.label', { section })}
          className="pointer-events-none h-12 w-16 rounded-tag"
        />
      }
      trailing={renderTag()}
      onPress={() => navigation.navigate('ShelfResult', { photoId: photo.id })}
    />
  );
}

export function PhotoRows({ photos }: { photos: ShelfPhoto[] }) {
  return (
    <RowGroup>
      {photos.map(photo => (
        <PhotoRow key={photo.id} photo={photo} />
      ))}
    </RowGroup>
  );
}
