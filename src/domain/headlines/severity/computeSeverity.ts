import type { EventCategory, Severity } from '../../../types/event.types';

/** The highest tone of each severity above 1. */
const TONE_BANDS: { maxTone: number; severity: Severity }[] = [
  { maxTone: -7, severity: 5 },
  { maxTone: -5, severity: 4 },
  { maxTone: -3, severity: 3 },
  { maxTone: -1, severity: 2 },
];

const MAX_SEVERITIES: Record<EventCategory, Severity> = {
  conflict: 5,
  disaster: 5,
  unrest: 4,
  cyber: 4,
  breaking: 1,
};

export const computeSeverity = (
  tone: number,
  category: EventCategory,
): Severity =>
  TONE_BANDS.find(
    band => tone <= band.maxTone && band.severity <= MAX_SEVERITIES[category],
  )?.severity ?? 1;
