import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../components';
import { findLastSection } from '../../features/shelf/history';
import { SHELF_SECTIONS } from '../../features/shelf/types';
import { addShelfPhoto } from '../../features/shelf/writes';
import { useAppDispatch, useRecords } from '../../hooks';
import type { RecordOf } from '../../sync';
import { CameraSheet } from '../photos';

interface ShelfCameraProps {
  visit: RecordOf<'visits'>;
  onClose: () => void;
  onQueued: (photoId: string) => void;
}

export function ShelfCamera({ visit, onClose, onQueued }: ShelfCameraProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const photos = useRecords('shelfPhotos');
  const [section, setSection] = useState(() => findLastSection(photos, visit.userId));
  return (
    <CameraSheet
      isOpen
      title={t('shelf.photos.emptyTitle')}
      hint={t('shelf.photos.framingHint')}
      onClose={onClose}
      onCapture={async file => onQueued(await dispatch(addShelfPhoto(visit, section, file)))}
    >
      <ChipRow isWrapping>
        {SHELF_SECTIONS.map(value => (
          <Chip
            key={value}
            label={t(`shelf.sections.${value}`)}
            isSelected={value === section}
            onPress={() => setSection(value)}
          />
        ))}
      </ChipRow>
    </CameraSheet>
  );
}
