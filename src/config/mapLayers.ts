import type { MapLayer } from '../types/map.types';

export const MAP_LAYERS: readonly MapLayer[] = [
  'incidents',
  'bases',
  'conflictZones',
  'pipelines',
  'earthquakes',
  'wildfires',
  'cyber',
  'outages',
];

export const DEFAULT_MAP_LAYERS: readonly MapLayer[] = [
  'incidents',
  'conflictZones',
  'earthquakes',
  'wildfires',
  'outages',
];

/** The `asOf` month of the bundled layers. The middle of the month is in it in every time zone. */
export const BUNDLED_LAYERS_MONTH = Date.UTC(2026, 11, 15);

/** From the Sahel to South Asia, which holds most theaters and conflict zones. */
export const INITIAL_MAP_VIEW = { lat: 28, lon: 37, lonSpan: 68 };

/** A less precise location gets a wider mini-map, so that its marker implies no exact position. */
export const MINI_MAP_RADII_KM = {
  exact: 320,
  city: 320,
  region: 450,
  sea: 700,
};
