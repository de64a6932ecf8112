import { TIME_WINDOW_MS } from '../../config/events';
import {
  countEventsSince,
  filterByAttributes,
} from '../../domain/feed/filterEvents';
import { searchEvents } from '../../domain/feed/searchEvents';
import type { TimeWindow } from '../../types/event.types';
import type { RootState } from '../store.types';
import { createAppSelector } from './createAppSelector';
import { selectEvents } from './eventSelectors';
import { selectWindowEndTime } from './newsStatusSelectors';

export const selectFeedFilters = (state: RootState) => state.feedFilters;

/** The selected list keeps its identity across clock ticks until an event leaves the window. */
const createWindowSelector = (window: TimeWindow) => {
  const selectCount = createAppSelector(
    [selectEvents, selectWindowEndTime],
    (events, endTime) =>
      countEventsSince(events, endTime - TIME_WINDOW_MS[window]),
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

/** Applies every filter but the query, so that a keystroke repeats only the search. */
const selectSearchCandidates = createAppSelector(
  [
    state => selectEventsByWindow(state)[state.feedFilters.window],
    state => state.feedFilters.categories,
    state => state.feedFilters.regionId,
    state => state.feedFilters.isSeriousOnly,
  ],
  (events, categories, regionId, isSeriousOnly) =>
    filterByAttributes(events, { categories, regionId, isSeriousOnly }),
);

export const selectFeedEvents = createAppSelector(
  [selectSearchCandidates, state => state.feedFilters.query],
  searchEvents,
);
