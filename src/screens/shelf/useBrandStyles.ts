import { useTranslation } from 'react-i18next';

import { UNKNOWN_BRAND } from '../../features/shelf/types';
import { BRAND_COLORS, COLORS, useTheme, type ColorScheme } from '../../theme';

export type BrandStyles = ReturnType<typeof useBrandStyles>;

/** Returns each brand's display name and colors, which follow its position in `brands`. */
export function useBrandStyles(brands: string[]) {
  const { t } = useTranslation();
  const { scheme } = useTheme();

  function getColorIn(colorScheme: ColorScheme, brand: string): string {
    if (brand === UNKNOWN_BRAND) return COLORS[colorScheme].danger;
    const palette = BRAND_COLORS[colorScheme];
    return palette[brands.filter(name => name !== UNKNOWN_BRAND).indexOf(brand) % palette.length];
  }

  return {
    getName: (brand: string) => brand || t('shelf.unknownBrand'),
    getColor: (brand: string) => getColorIn(scheme, brand),
    /** Boxes use the lighter shades in both themes, because shelves are mostly dark. */
    getBoxColor: (brand: string) => getColorIn('dark', brand),
  };
}
