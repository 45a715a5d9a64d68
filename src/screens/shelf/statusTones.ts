import type { ShelfPhotoStatus } from '../../features/shelf/status';
import type { Tone } from '../../theme';

export const STATUS_TONES: Record<ShelfPhotoStatus, Tone> = {
  rejected: 'danger',
  failed: 'danger',
  waiting: 'warning',
  uploading: 'primary',
  analysing: 'primary',
  done: 'success',
};
