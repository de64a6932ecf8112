import type { CoverageCause, Period } from '../../types/coverage.types';
import type {
  SourceDefinition,
  SourceHealth,
} from '../../types/sourceStatus.types';
import type { TheaterId } from '../../types/theater.types';
import { DAY_MS, MINUTE_MS } from '../../utils/time';
import type { WeightedFeed } from './computeCoverage';

/** A success is stamped after ingest, so slightly later than the end of its period. */
const STOP_TOLERANCE_MS = MINUTE_MS;

export interface CoverageFeed extends WeightedFeed {
  definition: SourceDefinition;
}

interface CollectionState {
  periods: readonly Period[];
  collectionStartedAt: number | null;
  isPending: boolean;
}

/** True if the feed's last successful response held no recent item. */
const hasStopped = (
  { status: { lastSuccessAt } }: SourceHealth,
  periods: readonly Period[],
): boolean =>
  lastSuccessAt !== null &&
  (periods.at(-1)?.endedAt ?? 0) < lastSuccessAt - STOP_TOLERANCE_MS;

const findCause = (
  health: SourceHealth,
  { periods, collectionStartedAt, isPending }: CollectionState,
): CoverageCause => {
  if (!health.isEnabled) {
    return 'sourcesDisabled';
  }
  if (health.status.lastError !== null || hasStopped(health, periods)) {
    return 'sourcesFailing';
  }
  if (isPending && health.state !== 'ok') {
    return 'loading';
  }
  const isUninterrupted =
    health.state !== 'stale' &&
    periods.length === 1 &&
    periods[0].startedAt < (collectionStartedAt ?? 0) + DAY_MS;
  return isUninterrupted ? 'newInstall' : 'gap';
};

/** A current feed also covers the time until its next scheduled request. */
export const createCoverageFeed = (
  health: SourceHealth,
  collection: CollectionState,
): CoverageFeed => {
  const { definition, isEnabled, state } = health;
  const periods = isEnabled ? collection.periods : [];
  const isCurrent = state === 'ok' && !hasStopped(health, periods);
  return {
    definition,
    itemsPerDay: definition.itemsPerDay,
    periods: periods.map((period, index) =>
      isCurrent && index === periods.length - 1
        ? { ...period, endedAt: Infinity }
        : period,
    ),
    isCurrent,
    cause: findCause(health, collection),
  };
};

export const reportsWorldwide = ({ definition }: CoverageFeed): boolean =>
  definition.theaterIds === null;

export const reportsOnTheater = (
  { definition }: CoverageFeed,
  theaterId: TheaterId,
): boolean => definition.theaterIds?.includes(theaterId) ?? true;

export const reportsOnCountry = (
  { definition }: CoverageFeed,
  countryCode: string,
): boolean => definition.countryCodes?.includes(countryCode) ?? true;
