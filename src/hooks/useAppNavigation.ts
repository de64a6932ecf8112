import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';
import { filtersReplaced } from '../store/slices/feedFiltersSlice';
import type { FeedFilters } from '../types/feed.types';
import type {
  RootStackParamList,
  TabParamList,
} from '../types/navigation.types';
import { useAppDispatch } from './useAppStore';

export const useAppNavigation = () =>
  useNavigation<NativeStackNavigationProp<RootStackParamList>>();

/** Returns a function that closes any pushed screens and shows a tab. */
export const useOpenTab = () => {
  const navigation = useAppNavigation();
  return useCallback(
    (screen: keyof TabParamList) =>
      navigation.navigate('Tabs', { screen }, { pop: true }),
    [navigation],
  );
};

/** Returns a function that shows the Feed with the given filters and no others. */
export const useOpenFeed = () => {
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  return useCallback(
    (filters: Partial<FeedFilters>) => {
      dispatch(filtersReplaced(filters));
      openTab('Feed');
    },
    [dispatch, openTab],
  );
};
