import { DARK_THEME, LIGHT_THEME } from '../../../src/theme/themes';

const MIN_TEXT_CONTRAST = 4.5;

/** Returns the red, green, blue and alpha channels of `#RRGGBB` or `#RRGGBBAA`, each from 0 to 1. */
const parseColor = (color: string): number[] =>
  [1, 3, 5, 7].map(
    index => parseInt(color.slice(index, index + 2) || 'ff', 16) / 255,
  );

/** Returns the WCAG relative luminance of `color` drawn over the opaque `baseColor`. */
const computeLuminance = (color: string, baseColor: string): number => {
  const channels = parseColor(color);
  const alpha = channels[3];
  const [red, green, blue] = parseColor(baseColor)
    .map((base, index) => channels[index] * alpha + base * (1 - alpha))
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const computeContrast = (
  textColor: string,
  backgroundColor: string,
  tintColor = backgroundColor,
): number => {
  const luminances = [textColor, tintColor].map(
    color => computeLuminance(color, backgroundColor) + 0.05,
  );
  return Math.max(...luminances) / Math.min(...luminances);
};

it.each([
  ['#000000', '#FFFFFF', 21],
  ['#767676', '#FFFFFF', 4.54],
  ['#FFFFFF', '#00000089', 4.54],
])(
  'computes the contrast of %s on %s over white as %d',
  (textColor, tintColor, expectedContrast) => {
    expect(computeContrast(textColor, '#FFFFFF', tintColor)).toBeCloseTo(
      expectedContrast,
    );
  },
);

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('the %s theme has a contrast of 4.5:1', (_name, { colors, hues }) => {
  it.each([
    ['text', 'background'],
    ['text', 'surface'],
    ['text', 'control'],
    ['secondaryText', 'background'],
    ['secondaryText', 'surface'],
    ['secondaryText', 'control'],
    ['accent', 'background'],
    ['accent', 'surface'],
    ['accent', 'control'],
    ['onAccent', 'accent'],
    ['onDanger', 'danger'],
    ['onHero', 'hero'],
    ['onHeroSecondary', 'hero'],
  ] as const)('for %s on %s', (textName, backgroundName) => {
    expect(
      computeContrast(colors[textName], colors[backgroundName]),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  describe.each(['background', 'surface'] as const)(
    'over the %s',
    backgroundName => {
      const backgroundColor = colors[backgroundName];

      it.each(Object.entries(hues))('for %s text', (_hue, { text }) => {
        expect(computeContrast(text, backgroundColor)).toBeGreaterThanOrEqual(
          MIN_TEXT_CONTRAST,
        );
      });

      it.each(Object.entries(hues))(
        'for %s text on its tint',
        (_hue, { text, tint }) => {
          expect(
            computeContrast(text, backgroundColor, tint),
          ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
        },
      );
    },
  );
});
