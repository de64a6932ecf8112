import { combineSlices } from '@reduxjs/toolkit';
import { advisoriesSlice } from './slices/advisoriesSlice';
import { bookmarksSlice } from './slices/bookmarksSlice';
import { chokepointsSlice } from './slices/chokepointsSlice';
import { eventsSlice } from './slices/eventsSlice';
import { feedFiltersSlice } from './slices/feedFiltersSlice';
import { historyRequestsSlice } from './slices/historyRequestsSlice';
import { logSlice } from './slices/logSlice';
import { mapFeaturesSlice } from './slices/mapFeaturesSlice';
import { pinsSlice } from './slices/pinsSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { quotesSlice } from './slices/quotesSlice';
import { runtimeSlice } from './slices/runtimeSlice';
import { savedSearchesSlice } from './slices/savedSearchesSlice';
import { seenRecordsSlice } from './slices/seenRecordsSlice';
import { sourcesSlice } from './slices/sourcesSlice';
import { visitSlice } from './slices/visitSlice';
import { watchlistSlice } from './slices/watchlistSlice';

export const rootReducer = combineSlices(
  advisoriesSlice,
  bookmarksSlice,
  chokepointsSlice,
  eventsSlice,
  feedFiltersSlice,
  historyRequestsSlice,
  logSlice,
  mapFeaturesSlice,
  pinsSlice,
  preferencesSlice,
  quotesSlice,
  runtimeSlice,
  savedSearchesSlice,
  seenRecordsSlice,
  sourcesSlice,
  visitSlice,
  watchlistSlice,
);
