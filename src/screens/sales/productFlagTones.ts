import type { ProductFlag } from '../../features/sales/salesMeasures';
import type { Tone } from '../../theme';

export const PRODUCT_FLAG_TONES: Record<ProductFlag, Tone> = {
  late: 'warning',
  new: 'success',
  lost: 'danger',
};
