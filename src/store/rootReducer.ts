import {
  combineSlices,
  createAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { advisoriesSlice } from './slices/advisoriesSlice';
import { alertsSlice } from './slices/alertsSlice';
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
import { storageSlice } from './slices/storageSlice';
import { visitSlice } from './slices/visitSlice';
import { watchlistSlice } from './slices/watchlistSlice';

const sliceReducer = combineSlices(
  advisoriesSlice,
  alertsSlice,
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
  storageSlice,
  visitSlice,
  watchlistSlice,
);

type State = ReturnType<typeof sliceReducer>;

/** Replaces whole slices in one step, as a restore does. */
export const slicesReplaced = createAction<Partial<State>>(
  'data/slicesReplaced',
);

export const rootReducer = (
  state: State | undefined,
  action: UnknownAction,
): State =>
  state && slicesReplaced.match(action)
    ? { ...state, ...action.payload }
    : sliceReducer(state, action);
