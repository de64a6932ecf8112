import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { insertByCreationTime } from '../../domain/feed/insertByCreationTime';
import type { SavedSearch } from '../../types/feed.types';
import { allDataDeleted } from '../actions';

type SearchUpdate = Pick<SavedSearch, 'id'> &
  Partial<Pick<SavedSearch, 'name' | 'lastOpenedAt' | 'isAlertEnabled'>>;

const initialState: { items: SavedSearch[] } = { items: [] };

export const savedSearchesSlice = createSlice({
  name: 'savedSearches',
  initialState,
  reducers: {
    searchAdded: (state, { payload }: PayloadAction<SavedSearch>) => {
      state.items = insertByCreationTime(state.items, payload);
    },
    searchUpdated: (state, { payload }: PayloadAction<SearchUpdate>) => {
      const search = state.items.find(({ id }) => id === payload.id);
      if (search) {
        Object.assign(search, payload);
      }
    },
    searchDeleted: (state, { payload: searchId }: PayloadAction<string>) => {
      state.items = state.items.filter(({ id }) => id !== searchId);
    },
  },
  extraReducers: builder => builder.addCase(allDataDeleted, () => initialState),
});

export const { searchAdded, searchUpdated, searchDeleted } =
  savedSearchesSlice.actions;
