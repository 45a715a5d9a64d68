import type { IconName } from '../../components';
import type { ImportKind, ImportStatus } from '../../services/generatedApi';
import type { Tone } from '../../theme';

export const KIND_APPEARANCE: Record<ImportKind, { icon: IconName; tone: Tone }> = {
  accounts: { icon: 'storefront-outline', tone: 'primary' },
  products: { icon: 'bottle-wine-outline', tone: 'gold' },
  sales: { icon: 'chart-line', tone: 'success' },
};

export const STATUS_TONES: Record<ImportStatus, Tone> = {
  reading: 'primary',
  draft: 'warning',
  previewing: 'primary',
  previewed: 'warning',
  importing: 'primary',
  done: 'success',
  undoing: 'primary',
  undone: 'neutral',
  failed: 'danger',
};
