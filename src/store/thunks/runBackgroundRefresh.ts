import { isBackgroundRefreshDue } from '../../domain/sources/refreshSchedule';
import { SECOND_MS } from '../../utils/time';
import { selectIsBackgroundRefreshOn } from '../selectors/alertSelectors';
import { selectIsAutoRefreshSuspended } from '../selectors/runtimeSelectors';
import { backgroundCheckCompleted } from '../slices/alertsSlice';
import { clockTicked, connectivityChanged } from '../slices/runtimeSlice';
import { selectHasUnreadSlices } from '../slices/storageSlice';
import type { AppThunk } from '../store.types';
import { deliverAlerts } from './alertThunks';
import { cancelRefresh, refreshSources } from './refreshSources';

/** Leaves 3 of the task's 25 seconds for alerts and writes. The system allows 30. */
const REQUEST_DEADLINE_MS = 22 * SECOND_MS;

/** Requests the due sources, delivers alerts, and resolves when everything is written. It is not a visit. */
export const runBackgroundRefresh =
  (
    signal: AbortSignal,
    isSourceDue = isBackgroundRefreshDue,
  ): AppThunk<Promise<void>> =>
  async (dispatch, getState, { clock, connectivity, flushStorage }) => {
    // The flush retries a read that failed, as before the phone's first unlock.
    const [connectionType] = await Promise.all([
      connectivity.getConnectionType(),
      flushStorage(),
    ]);
    const state = getState();
    if (
      signal.aborted ||
      !selectIsBackgroundRefreshOn(state) ||
      selectHasUnreadSlices(state) ||
      selectIsAutoRefreshSuspended(state) ||
      (state.preferences.backgroundRefresh === 'wifi' &&
        connectionType !== 'wifi')
    ) {
      return;
    }
    const now = clock.getNow();
    dispatch(clockTicked(now));
    dispatch(connectivityChanged(connectionType !== 'none'));

    // If the reader opens the app meanwhile, the requests continue as the foreground's.
    const cancelRequests = () =>
      !getState().runtime.isForeground && dispatch(cancelRefresh());
    const deadlineTimer = setTimeout(cancelRequests, REQUEST_DEADLINE_MS);
    signal.addEventListener('abort', cancelRequests);
    await dispatch(
      refreshSources(({ definition, status }) =>
        isSourceDue(definition, status, now),
      ),
    );
    clearTimeout(deadlineTimer);

    // A run in which no news source responded must not look like a check.
    if (getState().sources.evaluatedAt !== state.sources.evaluatedAt) {
      dispatch(backgroundCheckCompleted(now));
    }
    await dispatch(deliverAlerts());
    await flushStorage();
  };
