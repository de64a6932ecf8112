import { SECOND_MS } from '../../utils/time';
import {
  clockTicked,
  connectivityChanged,
  foregroundChanged,
} from '../slices/runtimeSlice';
import { selectStorageFailure } from '../slices/storageSlice';
import type { AppThunk } from '../store.types';
import { deliverAlerts } from './alertThunks';
import { cancelRefresh, refreshDueSources } from './refreshSources';
import { updateBackgroundSchedule } from './updateBackgroundSchedule';
import { endVisit, startVisit } from './visitThunks';

export const TICK_INTERVAL_MS = 30 * SECOND_MS;

/** Advances the clock and refreshes due sources while the app is in the foreground. Returns a function that stops it. */
export const startScheduler =
  (): AppThunk<() => void> =>
  (dispatch, getState, { appLifecycle, clock, connectivity, flushStorage }) => {
    // Null while the app is in the background.
    let timer: ReturnType<typeof setInterval> | null = null;

    const runTick = () => {
      dispatch(clockTicked(clock.getNow()));
      if (getState().runtime.hasStarted) {
        dispatch(refreshDueSources());
      }
      if (selectStorageFailure(getState()) !== null) {
        flushStorage();
      }
    };

    const enterForeground = () => {
      if (timer === null) {
        timer = setInterval(runTick, TICK_INTERVAL_MS);
        dispatch(foregroundChanged(true));
        dispatch(startVisit());
        // The reader can have lifted a restriction in the system settings.
        dispatch(updateBackgroundSchedule());
        runTick();
      }
    };

    const leaveForeground = () => {
      if (timer !== null) {
        clearInterval(timer);
        timer = null;
        dispatch(foregroundChanged(false));
        // The system suspends background requests, which would then count as timeouts.
        dispatch(cancelRefresh());
        dispatch(endVisit());
        dispatch(deliverAlerts());
        flushStorage();
      }
    };

    const handleConnectivityChange = (isOnline: boolean) => {
      dispatch(connectivityChanged(isOnline));
      if (!isOnline) {
        // Being offline is not an error of any source.
        dispatch(cancelRefresh());
      } else if (timer !== null) {
        runTick();
      }
    };

    const unsubscribeLifecycle = appLifecycle.subscribe(isForeground =>
      isForeground ? enterForeground() : leaveForeground(),
    );
    const unsubscribeConnectivity = connectivity.subscribe(
      handleConnectivityChange,
    );

    return () => {
      unsubscribeConnectivity();
      unsubscribeLifecycle();
      leaveForeground();
    };
  };
