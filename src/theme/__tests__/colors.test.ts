import { COLORS_BY_SCHEME, GREY_COLORS, STAGE_COLORS } from '../colors';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textAndSurfacePairs = [
  ...['text', 'secondaryText', 'accent', 'warning', 'rise', 'fall'].flatMap((text) =>
    ['canvas', 'card', 'raised'].map((surface) => ({ text, surface })),
  ),
  { text: 'onAccent', surface: 'accent' },
  { text: 'onAccent', surface: 'accentPressed' },
  { text: 'accent', surface: 'accentSurface' },
  { text: 'warning', surface: 'warningSurface' },
  ...Object.values(STAGE_COLORS),
];

describe.each(Object.entries(COLORS_BY_SCHEME))('%s colours', (_scheme, colors) => {
  test.each(textAndSurfacePairs)('$text on $surface has 4.5:1 contrast', ({ text, surface }) => {
    expect(getContrastRatio(colors[text], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });

  test('the six stages and the grey badge have seven different surfaces', () => {
    const surfaces = [...Object.values(STAGE_COLORS), GREY_COLORS].map(
      ({ surface }) => colors[surface],
    );
    expect(new Set(surfaces).size).toBe(7);
  });
});
