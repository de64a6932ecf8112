import { computeDistanceKm } from '../../domain/geo/distance';
import { MINUTE_MS, SECOND_MS } from '../../utils/time';
import type { SeismicEvent } from './seismicRecords';

/** One network's solution for an event. */
export interface SeismicSolution {
  event: SeismicEvent;
  network: string;
  updatedAt: number;
}

const MAX_DISTANCE_KM = 100;
const MAX_MAGNITUDE_DIFFERENCE = 1;
const MAX_TIME_OFFSET_MS = 16 * SECOND_MS;
/** One network can tell apart the earthquakes of a swarm that are seconds apart. */
const MAX_SAME_NETWORK_TIME_OFFSET_MS = 2 * SECOND_MS;
/** Bounds the search, also for solutions that share an id. */
const SEARCH_WINDOW_MS = 2 * MINUTE_MS;
const MAX_CANDIDATE_COUNT = 8;

const listIds = ({ event }: SeismicSolution) => [event.id, ...event.aliasIds];

const haveSimilarMagnitudes = (...solutions: SeismicSolution[]): boolean => {
  const [first, second] = solutions.map(({ event }) => event.hazard.magnitude);
  return (
    first === null ||
    second === null ||
    Math.abs(first - second) <= MAX_MAGNITUDE_DIFFERENCE
  );
};

const isSameEvent = (a: SeismicSolution, b: SeismicSolution): boolean => {
  const offsetMs = Math.abs(
    a.event.hazard.startedAt - b.event.hazard.startedAt,
  );
  if (offsetMs > SEARCH_WINDOW_MS) {
    return false;
  }
  const maxOffsetMs =
    a.network === b.network
      ? MAX_SAME_NETWORK_TIME_OFFSET_MS
      : MAX_TIME_OFFSET_MS;
  const distanceKm = computeDistanceKm(
    a.event.coordinates,
    b.event.coordinates,
  );
  return (
    (offsetMs <= maxOffsetMs &&
      distanceKm <= MAX_DISTANCE_KM &&
      haveSimilarMagnitudes(a, b)) ||
    listIds(a).some(id => listIds(b).includes(id))
  );
};

const isNuclear = ({ event }: SeismicSolution): boolean =>
  event.hazard.kind === 'nuclearExplosion';

/** A classification as a nuclear explosion wins, and otherwise the later update. */
const mergeSolutions = (
  a: SeismicSolution,
  b: SeismicSolution,
): SeismicSolution => {
  const prefersSecond =
    isNuclear(a) === isNuclear(b) ? b.updatedAt > a.updatedAt : isNuclear(b);
  const preferred = prefersSecond ? b : a;
  const ids = new Set([...listIds(a), ...listIds(b)]);
  ids.delete(preferred.event.id);
  return { ...preferred, event: { ...preferred.event, aliasIds: [...ids] } };
};

/** The USGS lists an event twice until it has associated the solutions of two networks. */
export const mergeSeismicDuplicates = (
  solutions: readonly SeismicSolution[],
): SeismicEvent[] => {
  const newestFirst = [...solutions].sort(
    (a, b) => b.event.hazard.startedAt - a.event.hazard.startedAt,
  );
  const merged: SeismicSolution[] = [];
  for (const solution of newestFirst) {
    const duplicate = merged
      .slice(-MAX_CANDIDATE_COUNT)
      .find(candidate => isSameEvent(candidate, solution));
    if (duplicate) {
      merged[merged.lastIndexOf(duplicate)] = mergeSolutions(
        duplicate,
        solution,
      );
    } else {
      merged.push(solution);
    }
  }
  return merged.map(({ event }) => event);
};
