import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StatusMessage } from '../../../components/common/StatusMessage';
import { EventListSkeleton } from '../../../components/events/EventListSkeleton';
import { hasActiveFilter } from '../../../domain/feed/filterEvents';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { selectEvents } from '../../../store/selectors/eventSelectors';
import { selectFeedFilters } from '../../../store/selectors/feedSelectors';
import { selectIsLoading } from '../../../store/selectors/runtimeSelectors';
import { filtersReplaced } from '../../../store/slices/feedFiltersSlice';
import { spacing } from '../../../theme/metrics';
import { NoDataMessage } from '../../common/NoDataMessage';

/** The content of a feed without rows: no match, loading or no data. */
export const FeedPlaceholder = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isLoading = useAppSelector(selectIsLoading);
  const isFilteredOut = useAppSelector(
    state =>
      selectEvents(state).length > 0 &&
      hasActiveFilter(selectFeedFilters(state)),
  );

  if (isFilteredOut) {
    return (
      <StatusMessage
        icon="filter-off-outline"
        title={t('feed.list.noMatchTitle')}
        message={t('feed.list.noMatchMessage')}
        action={{
          label: t('feed.list.clearFilters'),
          onPress: () => dispatch(filtersReplaced({})),
        }}
      />
    );
  }
  return isLoading ? (
    <View style={styles.skeleton}>
      <EventListSkeleton rowCount={7} />
    </View>
  ) : (
    <NoDataMessage />
  );
};

const styles = StyleSheet.create({ skeleton: { padding: spacing.lg } });
