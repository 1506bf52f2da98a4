import { darkColors, lightColors } from './colors';
import { TONE_COLORS } from './tones';

const MIN_CONTRAST_RATIO = 4.5;
const SURFACES = ['background', 'surface', 'surfaceElevated', 'tabBar'] as const;
const TINTS = ['successTint', 'warningTint', 'dangerTint', 'infoTint'] as const;
const NEUTRAL_TEXT = ['text', 'textSecondary'] as const;
const STATUS_TEXT = ['success', 'warning', 'danger', 'info'] as const;

const COLOR_PAIRS = [
  ...SURFACES.flatMap(background =>
    [...NEUTRAL_TEXT, ...STATUS_TEXT].map(foreground => ({ foreground, background })),
  ),
  ...TINTS.flatMap(background => NEUTRAL_TEXT.map(foreground => ({ foreground, background }))),
  ...Object.values(TONE_COLORS),
];

function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const ratio = (getLuminance(firstColor) + 0.05) / (getLuminance(secondColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

it('computes the WCAG ratio of a reference pair', () => {
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

it.each([
  ['dark', darkColors],
  ['light', lightColors],
])('keeps all text in the %s theme at 4.5:1 or more', (_name, colors) => {
  const failingPairs = COLOR_PAIRS.filter(
    ({ foreground, background }) =>
      !(getContrastRatio(colors[foreground], colors[background]) >= MIN_CONTRAST_RATIO),
  );

  expect(failingPairs).toEqual([]);
});
