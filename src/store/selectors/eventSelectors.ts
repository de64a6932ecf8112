import type { RootState } from '../store.types';

/** Newest first. */
export const selectEvents = (state: RootState) => state.events.items;
