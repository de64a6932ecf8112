import type { AdvisoryLevel } from '../types/advisory.types';
import type { Hue } from './colors';

/** Level 1 is blue and not green, since normal precautions do not mean safety. */
export const ADVISORY_HUES: Record<AdvisoryLevel, Hue> = {
  1: 'blue',
  2: 'amber',
  3: 'orange',
  4: 'red',
};
