import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { MAX_WATCHED_LOCATION_COUNT } from '../../domain/locations/locationRefs';
import type {
  RadiusKm,
  WatchAlertLevel,
  WatchedLocation,
} from '../../types/location.types';
import { allDataDeleted } from '../actions';

interface LocationUpdate {
  id: string;
  alertLevel?: WatchAlertLevel;
  /** Ignored for a country. */
  radiusKm?: RadiusKm;
}

/** `items` is in the reader's order. */
const initialState: { items: WatchedLocation[] } = { items: [] };

export const watchlistSlice = createSlice({
  name: 'watchlist',
  initialState,
  reducers: {
    /** Appends unless `index` is given. Ignored if the location is watched or the list is full. */
    locationWatched: (
      { items },
      action: PayloadAction<{ location: WatchedLocation; index?: number }>,
    ) => {
      const { location, index = items.length } = action.payload;
      if (
        items.length < MAX_WATCHED_LOCATION_COUNT &&
        items.every(({ id }) => id !== location.id)
      ) {
        items.splice(index, 0, location);
      }
    },
    watchedLocationUpdated: (
      { items },
      { payload }: PayloadAction<LocationUpdate>,
    ) => {
      const location = items.find(({ id }) => id === payload.id);
      if (location && payload.alertLevel) {
        location.alertLevel = payload.alertLevel;
      }
      if (location?.kind === 'city' && payload.radiusKm) {
        location.radiusKm = payload.radiusKm;
      }
    },
    watchedLocationMoved: (
      { items },
      { payload }: PayloadAction<{ id: string; index: number }>,
    ) => {
      const currentIndex = items.findIndex(({ id }) => id === payload.id);
      if (currentIndex !== -1) {
        const [location] = items.splice(currentIndex, 1);
        items.splice(Math.max(0, payload.index), 0, location);
      }
    },
    locationUnwatched: (state, { payload }: PayloadAction<string>) => {
      state.items = state.items.filter(({ id }) => id !== payload);
    },
  },
  extraReducers: builder => builder.addCase(allDataDeleted, () => initialState),
});

export const {
  locationWatched,
  watchedLocationUpdated,
  watchedLocationMoved,
  locationUnwatched,
} = watchlistSlice.actions;
