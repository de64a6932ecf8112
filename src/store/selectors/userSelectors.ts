import type { Pin } from '../../types/user.types';
import type { RootState } from '../store.types';
import { createAppSelector } from './createAppSelector';

export const selectPreferences = (state: RootState) => state.preferences;

export const selectPreviousVisitEndedAt = (state: RootState) =>
  state.visit.previous?.endedAt ?? null;

const selectPins = (state: RootState) => state.pins.items;

const createPinnedIdsSelector = (kind: Pin['kind']) =>
  createAppSelector([selectPins], pins =>
    pins.filter(pin => pin.kind === kind).map(pin => pin.refId),
  );

export const selectPinnedTheaterIds = createPinnedIdsSelector('theater');

export const selectPinnedSymbols = createPinnedIdsSelector('instrument');

export const selectIsPinned = (
  state: RootState,
  kind: Pin['kind'],
  refId: string,
) => selectPins(state).some(pin => pin.kind === kind && pin.refId === refId);
