import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';
import type { EventCategory, Severity } from '../types/event.types';
import type { MapLayer } from '../types/map.types';
import type { Posture } from '../types/theater.types';
import type { Hue } from './colors';

export type IconName = MaterialDesignIconsIconName;

export interface IconSymbol {
  icon: IconName;
  hue: Hue;
}

export const CATEGORY_SYMBOLS: Record<EventCategory, IconSymbol> = {
  conflict: { icon: 'sword-cross', hue: 'red' },
  unrest: { icon: 'bullhorn', hue: 'orange' },
  cyber: { icon: 'shield-bug', hue: 'violet' },
  disaster: { icon: 'alert-rhombus', hue: 'teal' },
  breaking: { icon: 'flash', hue: 'blue' },
};

export const LAYER_SYMBOLS: Record<MapLayer, IconSymbol> = {
  bases: { icon: 'shield-star', hue: 'slate' },
  conflictZones: { icon: 'vector-polygon', hue: 'red' },
  pipelines: { icon: 'pipe', hue: 'teal' },
  earthquakes: { icon: 'pulse', hue: 'amber' },
  wildfires: { icon: 'fire', hue: 'orange' },
  cyber: CATEGORY_SYMBOLS.cyber,
  outages: { icon: 'wifi-off', hue: 'pink' },
};

export const SEVERITY_HUES: Record<Severity, Hue> = {
  1: 'green',
  2: 'blue',
  3: 'amber',
  4: 'orange',
  5: 'red',
};

export const POSTURE_HUES: Record<Posture, Hue> = {
  Low: 'green',
  Guarded: 'blue',
  Elevated: 'amber',
  High: 'orange',
  Severe: 'red',
};
