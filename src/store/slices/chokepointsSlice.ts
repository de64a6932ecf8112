import { createSlice } from '@reduxjs/toolkit';

export const chokepointsSlice = createSlice({
  name: 'chokepoints',
  initialState: {},
  reducers: {},
});
