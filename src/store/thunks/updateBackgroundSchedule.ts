import { selectIsBackgroundRefreshOn } from '../selectors/alertSelectors';
import { selectArePreferencesUnreadable } from '../slices/storageSlice';
import type { AppThunk } from '../store.types';
import { logAppError } from './logAppError';

/** While the preferences are unreadable, the task stays scheduled so that it can read them later. It requests nothing until then. */
export const updateBackgroundSchedule =
  (): AppThunk<Promise<void>> =>
  (dispatch, getState, { backgroundTasks }) =>
    backgroundTasks
      .setScheduled(
        selectIsBackgroundRefreshOn(getState()) ||
          selectArePreferencesUnreadable(getState()),
      )
      .catch(error => dispatch(logAppError(error)));
