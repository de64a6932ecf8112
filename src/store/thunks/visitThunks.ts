import { selectTheaters } from '../selectors/theaterSelectors';
import { appClosed, appOpened } from '../slices/visitSlice';
import type { AppThunk } from '../store.types';

export const startVisit =
  (): AppThunk =>
  (dispatch, _getState, { clock }) => {
    dispatch(appOpened(clock.getNow()));
  };

/** Records what the reader has seen. A visit without any data does not count. */
export const endVisit =
  (): AppThunk =>
  (dispatch, getState, { clock }) => {
    const theaters = selectTheaters(getState());
    if (theaters) {
      const scores = Object.fromEntries(
        theaters.map(({ id, current }) => [id, current]),
      );
      dispatch(appClosed({ endedAt: clock.getNow(), scores }));
    }
  };
