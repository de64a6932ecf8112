import type { MapLayer } from '../types/map.types';

export const MAP_LAYERS: readonly MapLayer[] = [
  'bases',
  'conflictZones',
  'pipelines',
  'earthquakes',
  'wildfires',
  'cyber',
  'outages',
];

export const DEFAULT_MAP_LAYERS: readonly MapLayer[] = [
  'conflictZones',
  'earthquakes',
  'wildfires',
  'outages',
];

/** The `asOf` month of the bundled layers. The middle of the month is in it in every time zone. */
export const BUNDLED_LAYERS_MONTH = Date.UTC(2026, 11, 15);

/** From the Sahel to South Asia, which holds most theaters and conflict zones. */
export const INITIAL_MAP_VIEW = { lat: 28, lon: 37, lonSpan: 68 };
