import { combineReducers } from '@reduxjs/toolkit';
import type { createPersistence } from './persistence/createPersistence';
import { bookmarksSlice } from './slices/bookmarksSlice';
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
import { sourcesSlice } from './slices/sourcesSlice';
import { visitSlice } from './slices/visitSlice';

export const createRootReducer = ({
  persistSlice,
}: ReturnType<typeof createPersistence>) =>
  combineReducers({
    bookmarks: persistSlice(bookmarksSlice, 'userStorage'),
    savedSearches: persistSlice(savedSearchesSlice, 'userStorage'),
    pins: persistSlice(pinsSlice, 'userStorage'),
    preferences: persistSlice(preferencesSlice, 'userStorage'),
    visit: persistSlice(visitSlice, 'userStorage'),

    events: persistSlice(eventsSlice, 'cacheStorage'),
    mapFeatures: persistSlice(mapFeaturesSlice, 'cacheStorage'),
    quotes: persistSlice(quotesSlice, 'cacheStorage'),
    sources: persistSlice(sourcesSlice, 'cacheStorage'),
    log: persistSlice(logSlice, 'cacheStorage'),

    feedFilters: feedFiltersSlice.reducer,
    historyRequests: historyRequestsSlice.reducer,
    runtime: runtimeSlice.reducer,
  });
