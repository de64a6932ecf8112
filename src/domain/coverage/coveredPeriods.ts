import { EVENT_RETENTION_MS } from '../../config/events';
import type {
  CoverageUpdate,
  FeedCoverage,
  Period,
} from '../../types/coverage.types';
import type { EventResponse } from '../../types/source.types';
import type { SourceDefinition } from '../../types/sourceStatus.types';
import { DAY_MS, HOUR_MS } from '../../utils/time';
import { isValidTime } from '../events/validateRecord';

/** A feed without a newer item may have stopped, or the phone's clock may be wrong. */
const MAX_FEED_SILENCE_MS = DAY_MS;
/** The trend evaluates the 7-day score as of one day earlier. */
const PERIOD_RETENTION_MS = EVENT_RETENTION_MS + DAY_MS;
/** A feed overflows in its busiest hours, so a gap loses more news than its length implies. See docs/scoring.md. */
const GAP_MARGIN_MS = 1.75 * HOUR_MS;
const OUTLIER_IQR_FACTOR = 3;

interface CoverageState {
  coverage: Partial<Record<string, FeedCoverage>>;
  evaluatedAt: number | null;
}

/** Returns the item times, newest first, or none if most lie in the future because the clock is behind. */
const readItemTimes = ({ records }: EventResponse, now: number): number[] => {
  const times = records.flatMap(({ publishedAt }) => publishedAt ?? []);
  const validTimes = times.filter(time => isValidTime(time, now));
  return validTimes.length >= times.length / 2
    ? validTimes.map(time => Math.min(time, now)).sort((a, b) => b - a)
    : [];
};

/** Ignores the outliers beyond Tukey's fence, since feeds keep a few old features among their news. */
const findOldestRegularTime = (times: readonly number[]): number => {
  const [upperQuartile, lowerQuartile] = [0.25, 0.75].map(
    fraction => times[Math.floor(fraction * (times.length - 1))],
  );
  const fence =
    lowerQuartile - OUTLIER_IQR_FACTOR * (upperQuartile - lowerQuartile);
  const regularTimes = times.filter(time => time >= fence);
  return regularTimes[regularTimes.length - 1];
};

/** Drops whatever lies after `period`, which a clock that was ahead has left. */
const appendPeriod = (periods: readonly Period[], period: Period): Period[] => {
  const overlap = periods.find(({ endedAt }) => endedAt >= period.startedAt);
  const startedAt = overlap
    ? Math.min(period.startedAt, overlap.startedAt)
    : Math.min(period.startedAt + GAP_MARGIN_MS, period.endedAt);
  const earlierPeriods = periods.filter(
    ({ endedAt }) =>
      endedAt < startedAt && period.endedAt - endedAt < PERIOD_RETENTION_MS,
  );
  return [...earlierPeriods, { startedAt, endedAt: period.endedAt }];
};

/**
 * A feed lists an item some time after its date. So unless the new items reach
 * back to the previous newest one, the earlier coverage holds only until that item.
 */
const confirmPeriods = ({ periods, newestItemAt }: FeedCoverage): Period[] =>
  periods.map(({ startedAt, endedAt }) => ({
    startedAt,
    endedAt: Math.min(endedAt, newestItemAt),
  }));

/** Returns the time span of the feed's regular items. HTTP 304 repeats the previous newest item. */
const findItemSpan = (
  previous: FeedCoverage | undefined,
  response: EventResponse,
  now: number,
): Period | null => {
  const times =
    response.isNotModified && previous
      ? [previous.newestItemAt].filter(time => time <= now)
      : readItemTimes(response, now);
  return times.length > 0
    ? { startedAt: findOldestRegularTime(times), endedAt: times[0] }
    : null;
};

/**
 * Records the period that a successful news response covers. The evaluation time
 * advances only with current news, so that neither a stopped feed nor a wrong
 * clock lowers the scores or prunes the cache.
 */
export const createCoverageUpdate = (
  state: CoverageState,
  response: EventResponse,
  { source, now }: { source: Pick<SourceDefinition, 'id'>; now: number },
): CoverageUpdate => {
  const previous = state.coverage[source.id];
  const itemSpan = findItemSpan(previous, response, now);
  if (itemSpan === null) {
    return {};
  }
  const { startedAt, endedAt: newestItemAt } = itemSpan;
  const endedAt = Math.min(now, newestItemAt + MAX_FEED_SILENCE_MS);
  const isFirstNews =
    state.evaluatedAt === null && now - newestItemAt <= EVENT_RETENTION_MS;
  return {
    feedCoverage: {
      periods: appendPeriod(previous ? confirmPeriods(previous) : [], {
        startedAt,
        endedAt,
      }),
      newestItemAt,
    },
    evaluatedAt: endedAt === now || isFirstNews ? now : undefined,
  };
};
