import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import type { BaseMapStatus } from '../../components/maps/BaseMap';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectIsOnline } from '../../store/selectors/runtimeSelectors';
import { SECOND_MS } from '../../utils/time';

const LOAD_TIMEOUT_MS = 10 * SECOND_MS;

/**
 * Returns `TileMap`, or null when the outline map must replace it.
 * react-native-maps reports no tile errors, so a failure is a timeout or a lost connection.
 */
export const useBaseMap = () => {
  const { TileMap } = useDependencies();
  const isOnline = useAppSelector(selectIsOnline);
  const isFocused = useIsFocused();
  // On Android, react-native-maps leaks a renderer each time a hidden map is attached again.
  const canMount = isOnline && (isFocused || Platform.OS !== 'android');
  const [loadStatus, setLoadStatus] = useState<BaseMapStatus>('loading');
  const tileStatus = isOnline ? loadStatus : 'unavailable';
  const status: BaseMapStatus = TileMap ? tileStatus : 'ready';

  const handleLoad = useCallback(() => setLoadStatus('ready'), []);
  const retryLoad = useCallback(() => setLoadStatus('loading'), []);

  // A map that was unmounted loads its tiles again.
  useEffect(() => {
    if (!canMount) {
      retryLoad();
    }
  }, [canMount, retryLoad]);

  // A map on a hidden screen does not load, so that time does not count.
  useEffect(() => {
    if (status !== 'loading' || !isFocused) {
      return undefined;
    }
    const timer = setTimeout(
      () => setLoadStatus('unavailable'),
      LOAD_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [status, isFocused]);

  return {
    TileMap: canMount && status !== 'unavailable' ? TileMap : null,
    status,
    handleLoad,
    retryLoad,
  };
};
