export { CameraSheet } from './CameraSheet';
export { EvidencePhotoField } from './EvidencePhotoField';
export { EvidenceThumbnail } from './EvidenceThumbnail';
export { Photo } from './Photo';
export { usePhotoUploadState } from './usePhotoUploadState';
export { OVERSAMPLING, ZoomableImage, type Size } from './ZoomableImage';
