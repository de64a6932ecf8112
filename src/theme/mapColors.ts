import type { MapFeature } from '../types/map.types';
import { applyOpacity, HUES, LIGHT_COLORS, type Hue } from './colors';
import { LAYER_SYMBOLS } from './symbols';
import type { Theme } from './themes';

export interface BaseMapColors {
  sea: string;
  land: string;
  border: string;
  label: string;
}

const LIGHT_BASE = {
  themed: {
    sea: '#CCDDF2',
    land: '#F6F8FB',
    border: '#B4C2D6',
    label: '#52627A',
  },
  gray: {
    sea: '#D4D7DC',
    land: '#ECEDEF',
    border: '#B8BCC4',
    label: '#565C66',
  },
};

const DARK_BASE = {
  themed: {
    sea: '#0A1222',
    land: '#202C40',
    border: '#41516A',
    label: '#9DABBF',
  },
  gray: {
    sea: '#17191D',
    land: '#2B2E34',
    border: '#4A4F58',
    label: '#A5AAB3',
  },
};

export const getBaseMapColors = (theme: Theme, isGray = false): BaseMapColors =>
  (theme.isDark ? DARK_BASE : LIGHT_BASE)[isGray ? 'gray' : 'themed'];

export const MARKER_RING_COLOR = LIGHT_COLORS.surface;

/** The pair has a contrast of at least 4.5:1. An amber that dark would look brown. */
export const getMarkerColors = (hue: Hue) =>
  hue === 'amber'
    ? { background: HUES.amber.fill, foreground: LIGHT_COLORS.text }
    : { background: HUES[hue].onLight, foreground: LIGHT_COLORS.surface };

export const getShapeStyle = (
  { hues }: Theme,
  { layer, geometryType }: MapFeature,
  isSelected: boolean,
) => {
  const { fill, text } = hues[LAYER_SYMBOLS[layer].hue];
  return {
    fillColor: applyOpacity(fill, isSelected ? 0.36 : 0.2),
    strokeColor: isSelected ? text : applyOpacity(fill, 0.75),
    strokeWidth: (geometryType === 'line' ? 1.3 : 1) * (isSelected ? 2.4 : 1),
  };
};
