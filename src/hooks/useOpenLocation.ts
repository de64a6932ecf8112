import { useCallback } from 'react';
import type { LocationRef } from '../types/location.types';
import { useAppNavigation } from './useAppNavigation';

/** Returns a function that opens the page of a country or city, also on top of another one. */
export const useOpenLocation = () => {
  const navigation = useAppNavigation();
  return useCallback(
    (location: LocationRef) => navigation.push('LocationDetail', { location }),
    [navigation],
  );
};
