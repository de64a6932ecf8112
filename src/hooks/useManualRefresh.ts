import { useCallback, useState } from 'react';
import { selectIsOnline } from '../store/selectors/runtimeSelectors';
import { refreshAllSources } from '../store/thunks/refreshSources';
import { SECOND_MS } from '../utils/time';
import { useAppDispatch, useAppSelector } from './useAppStore';

/** On a slow link, the queue of requests continues after the indicator has stopped. */
const MAX_INDICATOR_MS = 15 * SECOND_MS;

/** The state of a pull to refresh or a refresh button. `refresh` does nothing while offline. */
export const useManualRefresh = () => {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refresh = useCallback(async () => {
    if (isOnline) {
      setIsRefreshing(true);
      const timer = setTimeout(() => setIsRefreshing(false), MAX_INDICATOR_MS);
      await dispatch(refreshAllSources());
      clearTimeout(timer);
      setIsRefreshing(false);
    }
  }, [dispatch, isOnline]);

  return { canRefresh: isOnline, isRefreshing, refresh };
};
