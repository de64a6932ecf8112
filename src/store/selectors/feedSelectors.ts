import { min } from 'd3-array';
import { TIME_WINDOW_MS } from '../../config/events';
import { sliceByTime } from '../../domain/events/sliceByTime';
import { getRegionCountryCode } from '../../domain/feed/feedRegions';
import type { Coverage } from '../../types/coverage.types';
import type { TimeWindow } from '../../types/event.types';
import type { RootState } from '../store.types';
import {
  selectCountryCoverage,
  selectPeriodCoverage,
} from './coverageSelectors';
import { createAppSelector } from './createAppSelector';
import { selectEvents } from './eventSelectors';
import { selectIsOnline, selectNow } from './runtimeSelectors';
import { selectLastUpdatedAt } from './sourceSelectors';

export const selectFeedFilters = (state: RootState) =>
  state.feedFilters.filters;

/** The earliest fetch of a cached event. Null while the cache is empty. */
export const selectCacheStartedAt = createAppSelector(
  [selectEvents],
  events => min(events, event => event.fetchedAt) ?? null,
);

/** Offline, a time window counts back from the last update, so that cached events stay visible. */
const selectWindowEndTime = (state: RootState): number =>
  selectIsOnline(state)
    ? selectNow(state)
    : (selectLastUpdatedAt(state) ?? selectNow(state));

/** The selected list keeps its identity across clock ticks until an event leaves the window. */
const createWindowSelector = (window: TimeWindow) => {
  const selectCount = createAppSelector(
    [selectEvents, selectWindowEndTime],
    (events, endTime) =>
      sliceByTime(events, endTime - TIME_WINDOW_MS[window]).length,
  );
  return createAppSelector([selectEvents, selectCount], (events, count) =>
    events.slice(0, count),
  );
};

export const selectEventsByWindow = createAppSelector(
  [
    createWindowSelector('24h'),
    createWindowSelector('72h'),
    createWindowSelector('7d'),
  ],
  (day, threeDays, week) => ({ '24h': day, '72h': threeDays, '7d': week }),
);

/** The events within the filters' time window. */
export const selectSearchCandidates = (state: RootState) =>
  selectEventsByWindow(state)[selectFeedFilters(state).window];

/** The coverage of the filters' time window, and of their country if they have one. Compare results with `shallowEqual`. */
export const selectFeedCoverage = (state: RootState): Coverage => {
  const { regionId, window } = selectFeedFilters(state);
  const countryCode = getRegionCountryCode(regionId);
  const endedAt = selectNow(state);
  const period = { startedAt: endedAt - TIME_WINDOW_MS[window], endedAt };
  return countryCode === null
    ? selectPeriodCoverage(state, period)
    : selectCountryCoverage(state, countryCode, period);
};
