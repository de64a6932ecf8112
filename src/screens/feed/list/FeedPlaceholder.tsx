import { StyleSheet, View } from 'react-native';
import { StatusMessage } from '../../../components/common/StatusMessage';
import { EventListSkeleton } from '../../../components/events/EventListSkeleton';
import { useTranslation } from '../../../contexts/TranslationContext';
import { hasActiveFilter } from '../../../domain/feed/filterEvents';
import { isKnownName } from '../../../domain/search/namedLocations';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { selectEvents } from '../../../store/selectors/eventSelectors';
import { selectIsLoading } from '../../../store/selectors/runtimeSelectors';
import { selectWatchlist } from '../../../store/selectors/watchlistSelectors';
import { filtersReplaced } from '../../../store/slices/feedFiltersSlice';
import { spacing } from '../../../theme/metrics';
import type { FeedFilters } from '../../../types/feed.types';
import { NoDataMessage } from '../../common/NoDataMessage';
import { FeedCoverageNotice } from './FeedCoverageNotice';

interface FeedPlaceholderProps {
  filters: FeedFilters;
}

const EmptyWatchlistMessage = () => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <StatusMessage
      icon="map-marker-plus-outline"
      title={t('feed.list.emptyWatchlistTitle')}
      message={t('feed.list.emptyWatchlistMessage')}
      action={{
        label: t('feed.list.addLocation'),
        onPress: () => navigation.navigate('AddLocation'),
      }}
    />
  );
};

const NoMatchMessage = ({ filters }: FeedPlaceholderProps) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasLocation =
    filters.regionId !== null || isKnownName(filters.query.trim());
  return (
    <View style={styles.noMatch}>
      <StatusMessage
        icon="filter-off-outline"
        title={t('feed.list.noMatchTitle')}
        message={t(
          hasLocation
            ? 'feed.list.noLocationMatch'
            : 'feed.list.noMatchMessage',
        )}
        action={{
          label: t('feed.list.clearFilters'),
          onPress: () => dispatch(filtersReplaced({})),
        }}
      />
      <FeedCoverageNotice />
    </View>
  );
};

/** The content of a feed without rows: no match, loading or no data. */
export const FeedPlaceholder = ({ filters }: FeedPlaceholderProps) => {
  const isLoading = useAppSelector(selectIsLoading);
  const hasEvents = useAppSelector(state => selectEvents(state).length > 0);
  const watchlist = useAppSelector(selectWatchlist);

  if (filters.regionId === 'watchlist' && watchlist.length === 0) {
    return <EmptyWatchlistMessage />;
  }
  if (hasEvents && hasActiveFilter(filters)) {
    return <NoMatchMessage filters={filters} />;
  }
  return isLoading ? (
    <View style={styles.skeleton}>
      <EventListSkeleton rowCount={7} />
    </View>
  ) : (
    <NoDataMessage />
  );
};

const styles = StyleSheet.create({
  noMatch: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  skeleton: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
