import { useCallback, useState } from 'react';
import { selectIsOnline } from '../store/selectors/runtimeSelectors';
import { refreshAllSources } from '../store/thunks/refreshSources';
import { useAppDispatch, useAppSelector } from './useAppStore';

/** The state of a pull to refresh or a refresh button. `refresh` does nothing while offline. */
export const useManualRefresh = () => {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refresh = useCallback(async () => {
    if (isOnline) {
      setIsRefreshing(true);
      await dispatch(refreshAllSources());
      setIsRefreshing(false);
    }
  }, [dispatch, isOnline]);

  return { canRefresh: isOnline, isRefreshing, refresh };
};
