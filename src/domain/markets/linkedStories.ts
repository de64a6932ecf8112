import {
  EVENT_RETENTION_MS,
  TIME_WINDOW_MS,
  TIME_WINDOWS,
} from '../../config/events';
import type { TimeWindow, WorldEvent } from '../../types/event.types';
import type { PricePoint } from '../../types/market.types';
import { HOUR_MS } from '../../utils/time';
import {
  findTopStories,
  groupStories,
  type Story,
} from '../events/groupStories';
import { MIN_CHART_POINT_COUNT } from './priceSeries';

const MAX_STORY_COUNT = 5;

/** A week of prices ends at the last quote, so it starts slightly more than 7 days ago. */
const RETENTION_TOLERANCE_MS = HOUR_MS;

/** Returns the most severe conflict stories in the period of `points`, newest first. */
export const findLinkedStories = (
  events: readonly WorldEvent[],
  points: readonly PricePoint[],
): Story[] => {
  if (points.length < MIN_CHART_POINT_COUNT) {
    return [];
  }
  const startTime = points[0].t;
  const endTime = points[points.length - 1].t;
  const conflictEvents = events.filter(
    ({ category, publishedAt }) =>
      category === 'conflict' &&
      publishedAt >= startTime &&
      publishedAt <= endTime,
  );
  return findTopStories(groupStories(conflictEvents), MAX_STORY_COUNT).sort(
    (a, b) => b.lead.publishedAt - a.lead.publishedAt,
  );
};

export const isBeforeRetainedNews = (time: number, now: number): boolean =>
  now - time > EVENT_RETENTION_MS + RETENTION_TOLERANCE_MS;

/** Returns the shortest feed window that reaches back to `time`, or else the longest. */
export const findCoveringWindow = (time: number, now: number): TimeWindow =>
  TIME_WINDOWS.find(window => now - time <= TIME_WINDOW_MS[window]) ?? '7d';
