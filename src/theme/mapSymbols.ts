import type { HazardDetails } from '../types/hazard.types';
import type { MapLayer } from '../types/map.types';
import { CATEGORY_SYMBOLS, type IconName, type IconSymbol } from './symbols';

export const LAYER_SYMBOLS: Record<MapLayer, IconSymbol> = {
  incidents: { icon: 'map-marker-alert', hue: 'red' },
  bases: { icon: 'shield-star', hue: 'slate' },
  conflictZones: { icon: 'vector-polygon', hue: 'red' },
  pipelines: { icon: 'pipe', hue: 'teal' },
  earthquakes: { icon: 'pulse', hue: 'amber' },
  wildfires: { icon: 'fire', hue: 'orange' },
  cyber: CATEGORY_SYMBOLS.cyber,
  outages: { icon: 'wifi-off', hue: 'pink' },
};

export const HAZARD_ICONS: Record<HazardDetails['kind'], IconName> = {
  earthquake: LAYER_SYMBOLS.earthquakes.icon,
  wildfire: LAYER_SYMBOLS.wildfires.icon,
  nuclearExplosion: 'radioactive',
  cyclone: 'weather-hurricane',
  flood: 'home-flood',
  eruption: 'volcano',
};
