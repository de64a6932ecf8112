import {
  applyOpacity,
  DARK_COLORS,
  HUES,
  LIGHT_COLORS,
  type Colors,
  type Hue,
} from './colors';

interface HueColors {
  /** For dots, bars and lines. */
  fill: string;
  /** A translucent background for `text`. */
  tint: string;
  /** Has a contrast of at least 4.5:1 on `tint` and on the surface. */
  text: string;
}

export interface Theme {
  isDark: boolean;
  colors: Colors;
  hues: Record<Hue, HueColors>;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; floating: string };
}

const createHues = (textKey: 'onLight' | 'onDark', tintOpacity: number) =>
  Object.fromEntries(
    Object.entries(HUES).map(([name, hue]) => [
      name,
      {
        fill: hue.fill,
        tint: applyOpacity(hue.fill, tintOpacity),
        text: hue[textKey],
      },
    ]),
  ) as Record<Hue, HueColors>;

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  hues: createHues('onLight', 0.13),
  shadows: {
    card: '0 1px 3px rgba(15, 23, 42, 0.07)',
    floating: '0 4px 12px rgba(15, 23, 42, 0.16)',
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: DARK_COLORS,
  hues: createHues('onDark', 0.18),
  shadows: {
    card: '0 1px 2px rgba(2, 6, 23, 0.2)',
    floating: '0 4px 12px rgba(2, 6, 23, 0.5)',
  },
};

/** A color role, or a hue, which stands for its text color. */
export type ColorName = keyof Colors | Hue;

const isHue = (name: ColorName): name is Hue => name in HUES;

export const resolveColor = (theme: Theme, name: ColorName): string =>
  isHue(name) ? theme.hues[name].text : theme.colors[name];
