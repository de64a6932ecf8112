import { THEATERS } from '../../config/theaters';
import type { EventCache, PrunedEvent } from '../../types/event.types';
import type { TheaterId } from '../../types/theater.types';
import { DAY_MS, HOUR_MS } from '../../utils/time';
import { isScoredEvent } from '../events/eventPredicates';
import { computeWeight } from './riskScore';

export const TREND_INTERVAL_MS = DAY_MS;

const CONFLICT_WINDOW_MS = 72 * HOUR_MS;

/** A weight is a number of unrounded points. */
export interface TheaterTotals {
  weight: number;
  previousWeight: number;
  disasterWeight: number;
  eventCount: number;
  conflictCount: number;
}

const createTotals = (): TheaterTotals => ({
  weight: 0,
  previousWeight: 0,
  disasterWeight: 0,
  eventCount: 0,
  conflictCount: 0,
});

const addEvent = (
  totals: TheaterTotals,
  { publishedAt, severity, category }: PrunedEvent,
  evaluatedAt: number,
): void => {
  const ageMs = evaluatedAt - publishedAt;
  const weight = computeWeight(severity, ageMs);
  totals.previousWeight += computeWeight(severity, ageMs - TREND_INTERVAL_MS);
  if (weight === 0) {
    return;
  }
  totals.weight += weight;
  totals.eventCount++;
  if (category === 'disaster') {
    totals.disasterWeight += weight;
  } else if (category === 'conflict' && ageMs <= CONFLICT_WINDOW_MS) {
    totals.conflictCount++;
  }
};

/** Sums the events of every theater in one pass. */
export const sumTheaterEvents = (
  { items, prunedItems }: Pick<EventCache, 'items' | 'prunedItems'>,
  evaluatedAt: number,
): Record<TheaterId, TheaterTotals> => {
  const totalsById = Object.fromEntries(
    THEATERS.map(({ id }) => [id, createTotals()]),
  ) as Record<TheaterId, TheaterTotals>;
  items.forEach(event => {
    if (isScoredEvent(event)) {
      addEvent(totalsById[event.regionId], event, evaluatedAt);
    }
  });
  prunedItems.forEach(event =>
    addEvent(totalsById[event.regionId], event, evaluatedAt),
  );
  return totalsById;
};
