import { getErrorMessage } from '../../utils/errors';
import { errorLogged } from '../slices/logSlice';
import type { AppThunk } from '../store.types';

/** Logs an error that belongs to no source. */
export const logAppError =
  (error: unknown): AppThunk =>
  (dispatch, _getState, { clock }) => {
    dispatch(
      errorLogged({
        loggedAt: clock.getNow(),
        scope: 'app',
        message: getErrorMessage(error),
      }),
    );
  };
