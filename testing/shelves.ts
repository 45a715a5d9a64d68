import type { Catalog, Detection } from '../src/features/shelf/types';
import { buildProduct, buildSupplier, defineBuilder, USER_ID } from './records';

export const ourSupplier = buildSupplier({ isCompetitor: false });
export const competitor = buildSupplier({ isCompetitor: true });
export const solano = buildProduct({
  brand: 'Solano',
  name: 'Solano Blanco',
  supplierId: ourSupplier.id,
});
export const heron = buildProduct({
  brand: 'Blue Heron',
  name: 'Blue Heron Gin',
  supplierId: competitor.id,
});

export const catalog: Catalog = {
  productsById: { [solano.id]: solano, [heron.id]: heron },
  suppliersById: { [ourSupplier.id]: ourSupplier, [competitor.id]: competitor },
};

export const buildShelfPhoto = defineBuilder('shelfPhotos', {
  accountId: 'account',
  visitId: 'visit',
  userId: USER_ID,
  section: 'spirits',
  status: 'done',
  takenAt: '2027-01-12T16:00:00Z',
  width: 1200,
  height: 800,
  detections: [],
});

/** Builds a run on shelf number `row`. It is unmatched without a `product`. */
export function buildRun(
  row: number,
  facings: number,
  product?: typeof solano,
  fields: Partial<Detection> = {},
): Detection {
  return {
    id: `run-${row}`,
    productId: product?.id ?? null,
    brand: product?.brand ?? '',
    facings,
    box: [0, row / 5, facings / 10, 0.2],
    facingBoxes: Array.from({ length: facings }, (_, index) => [index / 10, row / 5, 0.1, 0.2]),
    confidence: product ? 0.9 : 0,
    corrected: false,
    isConfirmed: false,
    lookAlikeGroup: row,
    ...fields,
  };
}
