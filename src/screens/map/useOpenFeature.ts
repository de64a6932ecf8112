import { useCallback } from 'react';
import { useStore } from 'react-redux';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { selectEvents } from '../../store/selectors/eventSelectors';
import type { RootState } from '../../store/store.types';
import type { MapFeature } from '../../types/map.types';

/** Returns a function that opens a feature's feed item or, without one in the cache, its own details. */
export const useOpenFeature = () => {
  const navigation = useAppNavigation();
  const store = useStore<RootState>();
  return useCallback(
    (feature: MapFeature) => {
      const event = selectEvents(store.getState()).find(
        ({ id }) => id === feature.eventId,
      );
      if (event) {
        navigation.navigate('ItemDetail', { eventId: event.id });
      } else {
        navigation.navigate('FeatureDetail', { featureId: feature.id });
      }
    },
    [navigation, store],
  );
};
