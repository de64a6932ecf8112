import { useMemo } from 'react';
import { useStore } from 'react-redux';
import { showToast } from '../../components/common/ToastHost';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useTranslation } from '../../contexts/TranslationContext';
import {
  getLocationId,
  MAX_WATCHED_LOCATION_COUNT,
} from '../../domain/locations/locationRefs';
import { useLocationFormatters } from '../../hooks/useLocationFormatters';
import {
  selectIsWatchlistFull,
  selectWatchlist,
} from '../../store/selectors/watchlistSelectors';
import {
  locationUnwatched,
  locationWatched,
} from '../../store/slices/watchlistSlice';
import type { RootState } from '../../store/store.types';
import type {
  LocationRef,
  WatchAlertLevel,
  WatchedLocation,
} from '../../types/location.types';
import { useUndoToast } from '../../hooks/useUndoToast';

export const useWatchlistActions = () => {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const { formatLocationName } = useLocationFormatters();
  const { dispatch, getState } = useStore<RootState>();
  const offerUndo = useUndoToast();

  return useMemo(() => {
    /** Returns false, and names the limit in a toast, if the watchlist is full. */
    const checkCapacity = (): boolean => {
      const isFull = selectIsWatchlistFull(getState());
      if (isFull) {
        showToast({
          message: t('watchlist.full', { limit: MAX_WATCHED_LOCATION_COUNT }),
        });
      }
      return !isFull;
    };

    const watchLocation = (
      location: LocationRef,
      alertLevel: WatchAlertLevel,
      toastAction?: { label: string; onPress(): void },
    ) => {
      const id = getLocationId(location);
      const createdAt = clock.getNow();
      dispatch(
        locationWatched({
          location: { ...location, id, alertLevel, createdAt },
        }),
      );
      showToast({
        message: t('watchlist.added', { name: formatLocationName(location) }),
        action: toastAction,
      });
    };

    const unwatchLocation = (location: WatchedLocation) => {
      const index = selectWatchlist(getState()).findIndex(
        ({ id }) => id === location.id,
      );
      dispatch(locationUnwatched(location.id));
      offerUndo({
        recordId: location.id,
        formatMessage: count =>
          count === 1
            ? t('watchlist.removed', { name: formatLocationName(location) })
            : t('watchlist.removedSeveral', { value: count }),
        restoreRecord: () => {
          if (checkCapacity()) {
            dispatch(locationWatched({ location, index }));
          }
        },
      });
    };

    return { checkCapacity, watchLocation, unwatchLocation };
  }, [t, clock, formatLocationName, dispatch, getState, offerUndo]);
};
