import type { RecordOf } from '../../sync';

export type ShelfPhoto = RecordOf<'shelfPhotos'>;
export type ShelfSection = ShelfPhoto['section'];
export type Detection = ShelfPhoto['detections'][number];

/** What a rep calls a facing. `brand` is empty when it is unknown. */
export type FacingLabel = Pick<Detection, 'productId' | 'brand'>;

export interface Catalog {
  productsById: Record<string, Pick<RecordOf<'products'>, 'brand' | 'supplierId'> | undefined>;
  suppliersById: Record<string, Pick<RecordOf<'suppliers'>, 'isCompetitor'> | undefined>;
}

export const SHELF_SECTIONS = [
  'spirits',
  'wine',
  'beer',
  'cooler',
  'display',
  'back_bar',
] as const satisfies ShelfSection[];

export const UNKNOWN_BRAND = '';
