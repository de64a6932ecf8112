import { createSlice } from '@reduxjs/toolkit';

export const advisoriesSlice = createSlice({
  name: 'advisories',
  initialState: {},
  reducers: {},
});
