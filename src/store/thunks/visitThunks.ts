import { appClosed, appOpened } from '../slices/visitSlice';
import type { AppThunk } from '../store.types';

export const startVisit =
  (): AppThunk =>
  (dispatch, _getState, { clock }) => {
    dispatch(appOpened(clock.getNow()));
  };

export const endVisit =
  (): AppThunk =>
  (dispatch, _getState, { clock }) => {
    dispatch(appClosed(clock.getNow()));
  };
