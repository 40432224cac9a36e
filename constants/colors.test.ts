import { colorsByScheme, gradients, materialColors } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findLowContrastPairs(textColors, backgroundColors) {
  return textColors
    .flatMap((text) => backgroundColors.map((background) => ({ text, background })))
    .filter(({ text, background }) => getContrastRatio(text, background) < MIN_TEXT_CONTRAST);
}

test('black on white has the maximum contrast ratio', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(Object.entries(colorsByScheme))('the %s scheme', (_, colors) => {
  test('text tones are readable on every paper surface', () => {
    const textColors = [colors.textPrimary, colors.textSecondary, colors.accent, colors.success];
    const backgrounds = [
      colors.background,
      colors.backgroundShade,
      colors.surface,
      colors.surfaceInset,
      colors.accentSurface,
    ];

    expect(findLowContrastPairs(textColors, backgrounds)).toEqual([]);
  });

  test('category colours are readable on cards', () => {
    expect(findLowContrastPairs(Object.values(colors.category), [colors.surface])).toEqual([]);
  });
});

test.each([
  [
    'enamel',
    [materialColors.textInverse, materialColors.textInverseSecondary, materialColors.highlight],
    [...gradients.surfaceInverse, ...gradients.tabBar],
  ],
  ['brass', [materialColors.textOnBrass], gradients.primaryButton],
  ['lacquer', [materialColors.textInverse], [...gradients.destructiveButton, materialColors.lacquer]],
  ['a print', [materialColors.textOnPrint], [materialColors.print]],
])('text is readable on %s', (_, textColors, backgrounds) => {
  expect(findLowContrastPairs(textColors, backgrounds)).toEqual([]);
});
