import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_MAP_LAYERS } from '../../config/mapLayers';
import { findBuiltInSource } from '../../config/sources';
import type { CustomFeed, Preferences } from '../../types/user.types';
import { toggleItem } from '../../utils/collections';
import { allDataDeleted, customFeedRemoved } from '../actions';

const initialState: Preferences = {
  mapLayers: [...DEFAULT_MAP_LAYERS],
  refreshMinutes: 5,
  language: 'system',
  appearance: 'system',
  disabledSourceIds: [],
  enabledSourceIds: [],
  customFeeds: [],
  backgroundRefresh: 'off',
  isBackgroundOfferDismissed: false,
  areAlertsPaused: false,
  isWorldAlertEnabled: false,
  quietHours: { isEnabled: false, startHour: 22, endHour: 7 },
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (
      state,
      { payload }: PayloadAction<Partial<Preferences>>,
    ) => {
      Object.assign(state, payload);
    },
    sourceToggled: (state, { payload: sourceId }: PayloadAction<string>) => {
      const isEnabledByDefault =
        findBuiltInSource(sourceId)?.isEnabledByDefault ?? true;
      const key = isEnabledByDefault ? 'disabledSourceIds' : 'enabledSourceIds';
      state[key] = toggleItem(state[key], sourceId);
    },
    customFeedAdded: (state, { payload: feed }: PayloadAction<CustomFeed>) => {
      state.customFeeds.push(feed);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(customFeedRemoved, (state, { payload: sourceId }) => {
        state.customFeeds = state.customFeeds.filter(
          ({ id }) => id !== sourceId,
        );
        state.disabledSourceIds = state.disabledSourceIds.filter(
          id => id !== sourceId,
        );
      })
      .addCase(allDataDeleted, () => initialState),
});

export const { preferencesChanged, sourceToggled, customFeedAdded } =
  preferencesSlice.actions;
