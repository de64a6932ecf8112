import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';
import type { EventCategory, Severity } from '../types/event.types';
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
