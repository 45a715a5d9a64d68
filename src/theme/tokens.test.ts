import { COLORS, TONE_COLOR_NAMES, type ColorName, type Tone } from './tokens';

const MIN_CONTRAST_RATIO = 4.5;
const MIN_CONTROL_CONTRAST_RATIO = 3;
const TINT_OPACITY = 0.12;

function parseChannels(hexColor: string): number[] {
  return [1, 3, 5].map(offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255);
}

function computeLuminance(channels: number[]): number {
  const [red, green, blue] = channels.map(value =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first: number[], second: number[]): number {
  const luminances = [computeLuminance(first), computeLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'] as const)('%s colors', scheme => {
  const getChannels = (name: ColorName) => parseChannels(COLORS[scheme][name]);

  test.each<[ColorName, ColorName]>([
    ['muted', 'background'],
    ['muted', 'elevated'],
    ['primary', 'card'],
    ['danger', 'card'],
    ['onBrand', 'header'],
    ['onBrand', 'brand'],
    ['onBrand', 'dangerFill'],
    ['onBanner', 'banner'],
  ])('%s text on %s meets WCAG AA', (text, surface) => {
    expect(computeContrast(getChannels(text), getChannels(surface))).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });

  test.each<ColorName>(['background', 'card'])('a field border on %s meets WCAG AA', surface => {
    expect(
      computeContrast(getChannels('fieldBorder'), getChannels(surface)),
    ).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST_RATIO);
  });

  test.each<Tone>(['primary', 'success', 'warning', 'danger', 'gold', 'neutral'])(
    'a %s tag on a card meets WCAG AA',
    tone => {
      const card = getChannels('card');
      const tint = getChannels(tone === 'neutral' ? 'muted' : tone).map(
        (value, index) => value * TINT_OPACITY + card[index] * (1 - TINT_OPACITY),
      );

      expect(computeContrast(getChannels(TONE_COLOR_NAMES[tone]), tint)).toBeGreaterThanOrEqual(
        MIN_CONTRAST_RATIO,
      );
    },
  );
});
