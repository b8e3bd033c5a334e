import type { ColorToken, Hue } from '../../src/styles/colors';
import { themes } from '../../src/styles/theme';

const HUES: Hue[] = [
  'accent',
  'restaurant',
  'place',
  'historical',
  'info',
  'success',
  'warning',
  'danger',
  'neutral',
];
const NEUTRAL_BACKGROUNDS: ColorToken[] = ['bgScreen', 'bgElevated', 'bgInset'];

const TEXT_BACKGROUNDS: [ColorToken, ColorToken[]][] = [
  ['fgDefault', [...NEUTRAL_BACKGROUNDS, ...HUES.map(hue => `${hue}Bg` as const)]],
  ['fgSecondary', [...NEUTRAL_BACKGROUNDS, ...HUES.map(hue => `${hue}Bg` as const)]],
  ['fgTertiary', NEUTRAL_BACKGROUNDS],
  ['fgInverse', ['bgInverse', ...HUES.map(hue => `${hue}Fg` as const)]],
  ['fgOnAccent', ['accentFill']],
  ...HUES.map((hue): [ColorToken, ColorToken[]] => [
    `${hue}Fg`,
    [`${hue}Bg`, ...NEUTRAL_BACKGROUNDS],
  ]),
];

/** Returns the relative luminance of `#RRGGBB`, as WCAG 2 defines it. */
function computeLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.values(themes))('in the $name theme', ({ colors }) => {
  test.each(TEXT_BACKGROUNDS)(
    '%s has a contrast ratio of 4.5 on its backgrounds',
    (textToken, backgrounds) => {
      const failingBackgrounds = backgrounds.filter(
        token => computeContrastRatio(colors[textToken], colors[token]) < 4.5,
      );

      expect(failingBackgrounds).toEqual([]);
    },
  );
});
