import { useCallback } from 'react';
import type { Bounds } from '../types/geo.types';
import { useAppNavigation } from './useAppNavigation';

/** Returns a function that closes any pushed screens and shows `focusBounds` on the Map tab. */
export const useOpenMap = () => {
  const navigation = useAppNavigation();
  return useCallback(
    (focusBounds: Bounds) =>
      navigation.navigate(
        'Tabs',
        { screen: 'Map', params: { focusBounds } },
        { pop: true },
      ),
    [navigation],
  );
};
