import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findLastSection } from '../../features/shelf/history';
import { SHELF_SECTIONS } from '../../features/shelf/types';
import { addShelfPhoto } from '../../features/shelf/writes';
import { useAppDispatch, useRecords } from '../../hooks';
import type { RecordOf } from '../../sync';
import { CameraSheet } from '../photos';
import { SectionChips } from './SectionChips';

interface ShelfCameraProps {
  visit: RecordOf<'visits'>;
  onClose: () => void;
  onQueued: (photoId: string) => void;
}

export function ShelfCamera({ visit, onClose, onQueued }: ShelfCameraProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const photos = useRecords('shelfPhotos');
  const [lastSection] = useState(() => findLastSection(photos, visit.userId));
  const [section, setSection] = useState(lastSection);
  // The row scrolls on a phone, so the preselected section comes first.
  const sections = [lastSection, ...SHELF_SECTIONS.filter(value => value !== lastSection)];
  return (
    <CameraSheet
      isOpen
      title={t('shelf.photos.cameraTitle')}
      hint={t('shelf.photos.framingHint')}
      onClose={onClose}
      onCapture={async file => onQueued(await dispatch(addShelfPhoto(visit, section, file)))}
    >
      <SectionChips sections={sections} value={section} onChange={setSection} />
    </CameraSheet>
  );
}
