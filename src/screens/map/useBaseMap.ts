import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectIsOnline } from '../../store/selectors/runtimeSelectors';
import { SECOND_MS } from '../../utils/time';

const LOAD_TIMEOUT_MS = 10 * SECOND_MS;

export type BaseMapStatus = 'loading' | 'ready' | 'unavailable';

/**
 * Returns `TileMap`, or null when the outline map must replace it.
 * react-native-maps reports no tile errors, so a failure is a timeout or a lost connection.
 */
export const useBaseMap = () => {
  const { TileMap } = useDependencies();
  const isOnline = useAppSelector(selectIsOnline);
  const [loadStatus, setLoadStatus] = useState<BaseMapStatus>('loading');
  const tileStatus = isOnline ? loadStatus : 'unavailable';
  const status: BaseMapStatus = TileMap ? tileStatus : 'ready';

  const handleLoad = useCallback(() => setLoadStatus('ready'), []);
  const retryLoad = useCallback(() => setLoadStatus('loading'), []);

  // The tiles load again when the connection returns.
  useEffect(() => {
    if (!isOnline) {
      retryLoad();
    }
  }, [isOnline, retryLoad]);

  // A map on a hidden screen does not load, so that time does not count.
  useFocusEffect(
    useCallback(() => {
      if (status !== 'loading') {
        return undefined;
      }
      const timer = setTimeout(
        () => setLoadStatus('unavailable'),
        LOAD_TIMEOUT_MS,
      );
      return () => clearTimeout(timer);
    }, [status]),
  );

  return {
    TileMap: status === 'unavailable' ? null : TileMap,
    status,
    handleLoad,
    retryLoad,
  };
};
