import { UNKNOWN_BRAND, type Catalog, type Detection } from './types';

const CHECK_THRESHOLD = 0.5;

export interface BrandShare {
  brand: string;
  detections: Detection[];
  facings: number;
  /** From 0 to 1. */
  share: number;
  ownership: 'ours' | 'competitor' | 'unmatched';
  isCorrected: boolean;
  isConfirmed: boolean;
  needsCheck: boolean;
}

export interface ShelfSummary {
  /** Most facings first, and the unknown brand last. Includes brands with no facings left. */
  brands: BrandShare[];
  totalFacings: number;
  ourFacings: number;
  /** Null without facings, which is no data rather than 0%. */
  ourShare: number | null;
}

export function needsCheck({ confidence, isConfirmed, facings }: Detection): boolean {
  return confidence < CHECK_THRESHOLD && !isConfirmed && facings > 0;
}

export function sumFacings(detections: readonly Detection[]): number {
  return detections.reduce((sum, detection) => sum + detection.facings, 0);
}

/** Prefers the catalog's spelling, which an admin can change after the analysis. */
export function getBrand({ productId, brand }: Detection, catalog: Catalog): string {
  return (productId && catalog.productsById[productId]?.brand) || brand;
}

function getOwnership({ productId }: Detection, catalog: Catalog): BrandShare['ownership'] {
  const product = productId ? catalog.productsById[productId] : undefined;
  const supplier = product && catalog.suppliersById[product.supplierId];
  if (!supplier) return 'unmatched';
  return supplier.isCompetitor ? 'competitor' : 'ours';
}

function compareBrands(first: BrandShare, second: BrandShare): number {
  return (
    Number(first.brand === UNKNOWN_BRAND) - Number(second.brand === UNKNOWN_BRAND) ||
    second.facings - first.facings ||
    first.brand.localeCompare(second.brand)
  );
}

/** A share is facings divided by all facings, unmatched ones included. */
export function summarizeShelf(detections: readonly Detection[], catalog: Catalog): ShelfSummary {
  const totalFacings = sumFacings(detections);
  const ourFacings = sumFacings(detections.filter(item => getOwnership(item, catalog) === 'ours'));
  const brandNames = new Set(detections.map(detection => getBrand(detection, catalog)));
  const brands = [...brandNames].map((brand): BrandShare => {
    const runs = detections.filter(detection => getBrand(detection, catalog) === brand);
    const facings = sumFacings(runs);
    return {
      brand,
      detections: runs,
      facings,
      share: totalFacings > 0 ? facings / totalFacings : 0,
      ownership: getOwnership(runs.find(run => run.productId) ?? runs[0], catalog),
      isCorrected: runs.some(run => run.corrected),
      isConfirmed: runs.every(run => run.isConfirmed),
      needsCheck: runs.some(needsCheck),
    };
  });
  return {
    brands: brands.sort(compareBrands),
    totalFacings,
    ourFacings,
    ourShare: totalFacings > 0 ? ourFacings / totalFacings : null,
  };
}
