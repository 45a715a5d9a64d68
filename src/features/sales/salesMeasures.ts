import type { ProductSales } from '../../services/generatedApi';

export const PRODUCT_FLAGS = ['late', 'new', 'lost'] as const;
export type ProductFlag = (typeof PRODUCT_FLAGS)[number];

export function hasProductFlag(product: ProductSales, flag: ProductFlag): boolean {
  return flag === 'late' ? product.isLate : product.placementChange === flag;
}

/** Returns the flags that at least one product has, with their product counts. */
export function countProductFlags(products: readonly ProductSales[]) {
  return PRODUCT_FLAGS.map(flag => ({
    flag,
    count: products.filter(product => hasProductFlag(product, flag)).length,
  })).filter(({ count }) => count > 0);
}

/** Returns the relative change from `previous`, or null when there is no base to compare with. */
export function computeChange(current: number, previous: number): number | null {
  return previous > 0 ? current / previous - 1 : null;
}
