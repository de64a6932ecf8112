import { isBackgroundRefreshDue } from '../../domain/sources/refreshSchedule';
import { SECOND_MS } from '../../utils/time';
import { selectIsBackgroundRefreshOn } from '../selectors/alertSelectors';
import {
  selectIsAutoRefreshSuspended,
  selectIsForeground,
} from '../selectors/runtimeSelectors';
import { backgroundCheckCompleted } from '../slices/alertsSlice';
import { clockTicked, connectivityChanged } from '../slices/runtimeSlice';
import { selectHasUnreadSlices } from '../slices/storageSlice';
import type { AppThunk } from '../store.types';
import { deliverAlerts } from './alertThunks';
import { cancelRefresh, refreshSources } from './refreshSources';

// Of the task's 25 seconds, the last 2 are for alerts and writes. The system allows 30.
const TRANSFER_DEADLINE_MS = 18 * SECOND_MS;
const INGEST_DEADLINE_MS = 23 * SECOND_MS;

/**
 * Requests the due sources, delivers alerts, and resolves when everything is written.
 * It is not a visit. A replay passes `isSourceDue`, since its input has the fetch times.
 */
export const runBackgroundRefresh =
  (
    signal: AbortSignal,
    isSourceDue = isBackgroundRefreshDue,
  ): AppThunk<Promise<void>> =>
  async (
    dispatch,
    getState,
    { clock, connectivity, expireRequests, flushStorage },
  ) => {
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
    const isBackground = () => !selectIsForeground(getState());
    const cancelRequests = () => isBackground() && dispatch(cancelRefresh());
    const timers = [
      setTimeout(
        () => isBackground() && expireRequests(),
        TRANSFER_DEADLINE_MS,
      ),
      setTimeout(cancelRequests, INGEST_DEADLINE_MS),
    ];
    signal.addEventListener('abort', cancelRequests);
    await dispatch(
      refreshSources(({ definition, status }) =>
        isSourceDue(definition, status, now),
      ),
    );
    timers.forEach(clearTimeout);
    // A source whose request was never sent is still listed as pending.
    cancelRequests();

    // A run in which no news source responded must not look like a check.
    if (getState().sources.evaluatedAt !== state.sources.evaluatedAt) {
      dispatch(backgroundCheckCompleted(now));
    }
    await dispatch(deliverAlerts());
    await flushStorage();
  };
