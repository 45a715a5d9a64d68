import { useState } from 'react';

import { FullScreenLayer } from '../../components';
import { getEvidencePhotoSource, type PhotoVariant } from '../../features/photos/photoFiles';
import { Photo } from './Photo';

interface EvidenceThumbnailProps {
  photoId: string;
  /** Describes the photo, and titles its full-screen view. */
  label: string;
  variant?: PhotoVariant;
  className?: string;
}

/** An objective's or a survey answer's photo. A press opens it in full screen. */
export function EvidenceThumbnail(props: EvidenceThumbnailProps) {
  const { photoId, label, variant = 'thumbnail', className = 'h-20 w-20 rounded-field' } = props;
  const [isOpen, setIsOpen] = useState(false);
  const photo = { ...getEvidencePhotoSource(photoId), accessibilityLabel: label };

  return (
    <>
      <Photo {...photo} variant={variant} className={className} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <FullScreenLayer title={label} onClose={() => setIsOpen(false)}>
          <Photo {...photo} isZoomable className="flex-1" />
        </FullScreenLayer>
      )}
    </>
  );
}
