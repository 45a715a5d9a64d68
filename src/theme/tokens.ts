export type ColorScheme = 'light' | 'dark';

const lightColors = {
  background: '#F8FAFC',
  card: '#FFFFFF',
  elevated: '#F1F5F9',
  border: '#E2E8F0',
  /** The edge of an input, which is all that shows an empty one. */
  fieldBorder: '#8491A5',
  foreground: '#0F172A',
  muted: '#556379',
  header: '#4F46E5',
  /** Fill of primary buttons and selected chips. */
  brand: '#4F46E5',
  /** Content on `brand`, `header` and `dangerFill`. */
  onBrand: '#FFFFFF',
  /** Text, icons and tints in the brand hue. */
  primary: '#4F46E5',
  success: '#047857',
  warning: '#B45309',
  danger: '#BE123C',
  gold: '#8A6A1F',
  /** `warning` and `gold` reach a 4.5 contrast ratio on their own tint only in these shades. */
  warningOnTint: '#9F4707',
  goldOnTint: '#7A5D19',
  dangerFill: '#E11D48',
  banner: '#FEF3C7',
  onBanner: '#78350F',
  scrim: '#020617',
  onHeaderSuccess: '#6EE7B7',
  onHeaderWarning: '#FCD34D',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...lightColors,
  background: '#0F172A',
  card: '#1E293B',
  elevated: '#334155',
  border: '#2C3A52',
  fieldBorder: '#66778F',
  foreground: '#F1F5F9',
  muted: '#A3B1C6',
  header: '#312E81',
  primary: '#A5B4FC',
  success: '#34D399',
  warning: '#FBBF24',
  danger: '#FB7185',
  gold: '#EABA3F',
  warningOnTint: '#FBBF24',
  goldOnTint: '#EABA3F',
  banner: '#422006',
  onBanner: '#FDE68A',
};

export const COLORS: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

export const CHART_COLORS: Record<ColorScheme, string[]> = {
  light: ['#4F46E5', '#D4AF37', '#0D9488', '#E11D48', '#94A3B8'],
  dark: ['#818CF8', '#EABA3F', '#2DD4BF', '#FB7185', '#CBD5E1'],
};

/** Brands on a shelf, which outnumber the chart series. None is red: red marks an unknown brand. */
export const BRAND_COLORS: Record<ColorScheme, string[]> = {
  light: ['#4F46E5', '#D4AF37', '#0D9488', '#0EA5E9', '#C026D3', '#65A30D', '#EA580C', '#64748B'],
  dark: ['#818CF8', '#EABA3F', '#2DD4BF', '#38BDF8', '#E879F9', '#A3E635', '#FB923C', '#CBD5E1'],
};

export const LOGO_COLORS = { ground: '#1E1B4B', cask: '#D4AF37' };

export const SHADOWS = {
  raised: { boxShadow: '0 1px 3px rgba(15, 23, 42, 0.14)' },
  floating: { boxShadow: '0 8px 24px rgba(15, 23, 42, 0.16)' },
  brand: { boxShadow: '0 8px 20px rgba(79, 70, 229, 0.38)' },
};

/** Window width in dp from which the drawer is permanent. */
export const WIDE_BREAKPOINT = 900;
export const PERMANENT_DRAWER_WIDTH = 240;
/** Window width in dp from which a list and its detail both fit beside the drawer. */
export const SPLIT_BREAKPOINT = 1024;
/** Window width in dp from which sheets are dialogs and tables show their columns. */
export const MEDIUM_BREAKPOINT = 640;

export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'gold' | 'neutral';

export const TONE_COLOR_NAMES = {
  primary: 'primary',
  success: 'success',
  warning: 'warningOnTint',
  danger: 'danger',
  gold: 'goldOnTint',
  neutral: 'muted',
} as const satisfies Record<Tone, ColorName>;

export const TINT_CLASSES: Record<Tone, string> = {
  primary: 'bg-primary/12',
  success: 'bg-success/12',
  warning: 'bg-warning/12',
  danger: 'bg-danger/12',
  gold: 'bg-gold/12',
  neutral: 'bg-muted/12',
};
