import { createSlice } from '@reduxjs/toolkit';
import type { MapFeature } from '../../types/map.types';
import { isCacheReset, sourceSucceeded } from '../actions';

interface MapFeaturesState {
  bySourceId: Partial<Record<string, MapFeature[]>>;
}

const initialState: MapFeaturesState = { bySourceId: {} };

export const mapFeaturesSlice = createSlice({
  name: 'mapFeatures',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(sourceSucceeded, (state, { payload: { source, features } }) => {
        if (features) {
          state.bySourceId[source.id] = features;
        }
      })
      .addMatcher(isCacheReset, () => initialState),
});
