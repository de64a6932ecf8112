import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Pin } from '../../types/user.types';
import { allDataDeleted } from '../actions';

const initialState: { items: Pin[] } = { items: [] };

export const pinsSlice = createSlice({
  name: 'pins',
  initialState,
  reducers: {
    pinToggled: (state, { payload }: PayloadAction<Omit<Pin, 'id'>>) => {
      const id = `${payload.kind}:${payload.refId}`;
      const index = state.items.findIndex(pin => pin.id === id);
      if (index === -1) {
        state.items.push({ id, ...payload });
      } else {
        state.items.splice(index, 1);
      }
    },
  },
  extraReducers: builder => builder.addCase(allDataDeleted, () => initialState),
});

export const { pinToggled } = pinsSlice.actions;
