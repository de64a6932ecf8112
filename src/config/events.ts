import type { EventCategory, TimeWindow } from '../types/event.types';
import { DAY_MS, HOUR_MS } from '../utils/time';

export const EVENT_CATEGORIES: readonly EventCategory[] = [
  'conflict',
  'unrest',
  'cyber',
  'disaster',
  'breaking',
];

export const TIME_WINDOWS: readonly TimeWindow[] = ['24h', '72h', '7d'];

export const TIME_WINDOW_MS: Record<TimeWindow, number> = {
  '24h': 24 * HOUR_MS,
  '72h': 72 * HOUR_MS,
  '7d': 7 * DAY_MS,
};

export const EVENT_RETENTION_MS = 7 * DAY_MS;

export const MAX_EVENT_COUNT = 5000;
