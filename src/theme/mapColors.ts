import { isSerious } from '../domain/events/eventPredicates';
import type { Severity } from '../types/event.types';
import type { MapFeature } from '../types/map.types';
import { applyOpacity, HUES, LIGHT_COLORS, type Hue } from './colors';
import { LAYER_SYMBOLS } from './mapSymbols';
import { SEVERITY_HUES } from './symbols';
import type { Theme } from './themes';

export interface BaseMapColors {
  sea: string;
  land: string;
  border: string;
  label: string;
  seaLabel: string;
  /** For the name of a location that has a marker. */
  strongLabel: string;
}

const LIGHT_BASE = {
  themed: {
    sea: '#CCDDF2',
    land: '#F6F8FB',
    border: '#B4C2D6',
    label: '#52627A',
    seaLabel: '#3B5E92',
    strongLabel: '#0F172A',
  },
  gray: {
    sea: '#D4D7DC',
    land: '#ECEDEF',
    border: '#B8BCC4',
    label: '#565C66',
    seaLabel: '#565C66',
    strongLabel: '#17191D',
  },
};

const DARK_BASE = {
  themed: {
    sea: '#0A1222',
    land: '#202C40',
    border: '#41516A',
    label: '#9DABBF',
    seaLabel: '#6886B5',
    strongLabel: '#F8FAFC',
  },
  gray: {
    sea: '#17191D',
    land: '#2B2E34',
    border: '#4A4F58',
    label: '#A5AAB3',
    seaLabel: '#858A93',
    strongLabel: '#F4F4F5',
  },
};

export const getBaseMapColors = (theme: Theme, isGray = false): BaseMapColors =>
  (theme.isDark ? DARK_BASE : LIGHT_BASE)[isGray ? 'gray' : 'themed'];

const createSolidColors = (fill: string, text = LIGHT_COLORS.onDanger) => ({
  fill,
  text,
  ring: LIGHT_COLORS.surface,
  halo: applyOpacity(fill, 0.28),
});

/**
 * As in a story's row, a serious marker is solid in the color of its severity.
 * Any other has its `hue`: solid if `isEmphasized`, and otherwise outlined.
 */
export const getMarkerColors = (
  { colors, hues }: Theme,
  hue: Hue,
  severity: Severity,
  isEmphasized: boolean,
) => {
  if (isSerious({ severity })) {
    return createSolidColors(severity === 5 ? colors.danger : colors.warning);
  }
  if (isEmphasized) {
    // An amber that is dark enough for white text would look brown.
    return hue === 'amber'
      ? createSolidColors(HUES.amber.fill, LIGHT_COLORS.text)
      : createSolidColors(HUES[hue].onLight);
  }
  const { fill, text } = hues[hue];
  return {
    fill: colors.surface,
    text,
    ring: fill,
    halo: applyOpacity(fill, 0.28),
  };
};

export const getCountryLabelColors = (
  { colors, hues }: Theme,
  severity: Severity,
  isSelected: boolean,
) => {
  if (isSelected) {
    return {
      backgroundColor: colors.accent,
      borderColor: colors.accent,
      nameColor: colors.onAccent,
      countColor: colors.onAccent,
    };
  }
  const hue = hues[SEVERITY_HUES[severity]];
  return isSerious({ severity })
    ? {
        backgroundColor: colors.surface,
        borderColor: applyOpacity(hue.fill, 0.75),
        nameColor: colors.text,
        countColor: hue.text,
      }
    : {
        backgroundColor: applyOpacity(colors.surface, 0.85),
        borderColor: applyOpacity(hues.slate.fill, 0.35),
        nameColor: hues.slate.text,
        countColor: colors.text,
      };
};

export const getShapeStyle = (
  { hues }: Theme,
  { layer, geometryType }: MapFeature,
  isSelected: boolean,
) => {
  const { fill, text } = hues[LAYER_SYMBOLS[layer].hue];
  return {
    fillColor: applyOpacity(fill, isSelected ? 0.32 : 0.15),
    strokeColor: isSelected
      ? text
      : applyOpacity(fill, geometryType === 'line' ? 0.75 : 0.55),
    strokeWidth: (geometryType === 'line' ? 1.3 : 1) * (isSelected ? 2.4 : 1),
  };
};

/** For the outline of a selected country, or the radius of a selected city. */
export const getLocationStyle = ({ colors }: Theme) => ({
  fillColor: applyOpacity(colors.accent, 0.05),
  strokeColor: applyOpacity(colors.accent, 0.8),
  strokeWidth: 1.3,
});
