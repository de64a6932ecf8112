import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { NewItemsButton } from '../../../components/events/NewItemsButton';
import { useFormatters } from '../../../contexts/FormattersContext';
import type { FeedRow } from '../../../domain/feed/buildFeedRows';
import { spacing } from '../../../theme/metrics';
import { PullToRefresh } from '../../common/PullToRefresh';
import { FeedPlaceholder } from './FeedPlaceholder';
import { renderFeedRow } from './FeedRows';
import { useFeedList } from './useFeedList';

// By default FlashList inserts new rows above the viewport, even at the top of the list.
const POSITION_ANCHORING = { disabled: true };

const getRowKey = (row: FeedRow) => row.key;
const getRowType = (row: FeedRow) => row.type;

export const FeedList = () => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const feed = useFeedList();

  const footer = (
    <AppText
      variant="caption"
      color="secondaryText"
      isCentered
      style={styles.footer}
    >
      {t('feed.list.end', {
        count: feed.storyCount,
        value: formatNumber(feed.storyCount),
      })}
    </AppText>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <FlashList
        ref={feed.listRef}
        testID="feed-list"
        data={feed.rows}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        renderItem={renderFeedRow}
        ListEmptyComponent={FeedPlaceholder}
        ListFooterComponent={
          feed.storyCount > 0 && !feed.hasNextPage ? footer : null
        }
        refreshControl={<PullToRefresh />}
        maintainVisibleContentPosition={POSITION_ANCHORING}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onScroll={feed.handleScroll}
        onEndReached={feed.loadNextPage}
        onEndReachedThreshold={1}
      />
      {feed.pendingStoryCount > 0 && (
        <NewItemsButton
          count={feed.pendingStoryCount}
          onPress={feed.showPendingStories}
        />
      )}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { flexGrow: 1 },
  footer: { padding: spacing.lg, paddingBottom: spacing.xl },
});
