import { CHART_COLORS, COLORS, type ColorScheme } from '../../src/theme/tokens';

/** 5% opacity, as the last two digits of a hex color. */
const TINT_ALPHA = '0D';

export function getPalette(scheme: ColorScheme) {
  const series = CHART_COLORS[scheme];
  return {
    ...COLORS[scheme],
    series,
    accent: series[0],
    decline: series[3],
    comparison: CHART_COLORS.light[4],
  };
}

export type Palette = ReturnType<typeof getPalette>;

/** Publishes the app's color tokens as the CSS variables that the style sheets use. */
export function applyColorScheme(scheme: ColorScheme) {
  const { style } = document.documentElement;
  style.colorScheme = scheme;
  for (const [name, color] of Object.entries(COLORS[scheme])) {
    style.setProperty(`--${name}`, color);
  }
  style.setProperty('--muted-tint', `${COLORS[scheme].muted}${TINT_ALPHA}`);
}

export function applyFontScale(fontScale: number) {
  document.documentElement.style.setProperty('--font-scale', String(fontScale));
}

export function getSystemColorScheme(): ColorScheme {
  return window.matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light';
}
