import { shallowEqual } from 'react-redux';
import {
  computeCoverage,
  computeCoveredDurationMs,
} from '../../domain/coverage/computeCoverage';
import {
  createCoverageFeed,
  reportsOnCountry,
  reportsWorldwide,
} from '../../domain/coverage/coverageFeeds';
import { getScoreWindow } from '../../domain/theaters/riskScore';
import type { Coverage, Period } from '../../types/coverage.types';
import { HOUR_MS } from '../../utils/time';
import type { RootState } from '../store.types';
import { createAppSelector } from './createAppSelector';
import { selectPendingSourceIds, selectNow } from './runtimeSelectors';
import {
  selectAllSourceHealth,
  selectCollectionStartedAt,
} from './sourceSelectors';

export const selectCoverageFeeds = createAppSelector(
  [
    selectAllSourceHealth,
    state => state.sources.coverage,
    selectCollectionStartedAt,
    selectPendingSourceIds,
    state => state.runtime.hasStarted,
  ],
  (allHealth, coverage, collectionStartedAt, pendingIds, hasStarted) =>
    allHealth
      .filter(({ definition }) => definition.givesCoverage)
      .map(health =>
        createCoverageFeed(health, {
          periods: coverage[health.definition.id]?.periods ?? [],
          collectionStartedAt,
          isPending: !hasStarted || pendingIds.includes(health.definition.id),
        }),
      ),
);

/** The coverage of the whole world's news in `period`. Compare results with `shallowEqual`. */
export const selectPeriodCoverage = (
  state: RootState,
  period: Period,
): Coverage => computeCoverage(selectCoverageFeeds(state), period);

/** The coverage of the whole world's news in the last `durationMs`. Compare results with `shallowEqual`. */
export const selectWindowCoverage = (
  state: RootState,
  durationMs: number,
): Coverage => {
  const endedAt = selectNow(state);
  return selectPeriodCoverage(state, {
    startedAt: endedAt - durationMs,
    endedAt,
  });
};

/** The coverage of the whole world's news in the score window. */
export const selectWorldCoverage = createAppSelector(
  [selectCoverageFeeds, selectNow],
  (feeds, endedAt) => computeCoverage(feeds, getScoreWindow(endedAt)),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** `period` defaults to the last 7 days. Compare results with `shallowEqual`. */
export const selectCountryCoverage = (
  state: RootState,
  countryCode: string,
  period: Period = getScoreWindow(selectNow(state)),
): Coverage =>
  computeCoverage(
    selectCoverageFeeds(state).filter(feed =>
      reportsOnCountry(feed, countryCode),
    ),
    period,
  );

/** The whole hours of the last 7 days that the world feeds have covered. */
export const selectCoveredHours = createAppSelector(
  [selectCoverageFeeds, selectNow],
  (feeds, endedAt) =>
    Math.round(
      computeCoveredDurationMs(
        feeds.filter(reportsWorldwide),
        getScoreWindow(endedAt),
      ) / HOUR_MS,
    ),
);
