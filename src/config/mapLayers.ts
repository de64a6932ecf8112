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
