import { selectSourceHealth } from '../selectors/sourceSelectors';
import { sourceToggled } from '../slices/preferencesSlice';
import type { AppThunk } from '../store.types';
import { cancelRefresh, refreshSource } from './refreshSources';

/** Enables a source and requests it, or disables it and cancels its request. */
export const toggleSource =
  (sourceId: string): AppThunk =>
  (dispatch, getState) => {
    dispatch(sourceToggled(sourceId));
    if (selectSourceHealth(getState(), sourceId)?.isEnabled) {
      dispatch(refreshSource(sourceId));
    } else {
      dispatch(cancelRefresh(sourceId));
    }
  };
