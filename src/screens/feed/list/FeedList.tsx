import { FlashList } from '@shopify/flash-list';
import { memo, useCallback } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { NewItemsButton } from '../../../components/events/NewItemsButton';
import { useFormatters } from '../../../contexts/FormattersContext';
import { useTranslation } from '../../../contexts/TranslationContext';
import type { FeedRow } from '../../../domain/feed/buildFeedRows';
import { spacing } from '../../../theme/metrics';
import type { FeedResults } from '../../../types/feed.types';
import { PullToRefresh } from '../../common/PullToRefresh';
import { FeedCoverageNotice } from './FeedCoverageNotice';
import { FeedListHeader } from './FeedListHeader';
import { FeedPlaceholder } from './FeedPlaceholder';
import { renderFeedRow } from './FeedRows';
import { useFeedList } from './useFeedList';
import { useFeedResults } from './useFeedResults';

// By default FlashList inserts new rows above the viewport, even at the top of the list.
const POSITION_ANCHORING = { disabled: true };

// The list is at the top while the reader types, and each keystroke renders every drawn row.
const TOP_DRAW_DISTANCE = 50;
const SCROLLED_DRAW_DISTANCE = 250;

const getRowKey = (row: FeedRow) => row.key;
const getRowType = (row: FeedRow) => row.type;

const ListFooter = ({ storyCount }: { storyCount: number }) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <View style={styles.footer}>
      <AppText variant="caption" color="secondaryText" isCentered>
        {t('feed.list.end', {
          count: storyCount,
          value: formatNumber(storyCount),
        })}
      </AppText>
      <FeedCoverageNotice />
    </View>
  );
};

const ResultList = memo(({ results }: { results: FeedResults }) => {
  const { t } = useTranslation();
  const { toggleFold, ...feed } = useFeedList(results);
  const newLabel = t('feed.row.new');
  const renderItem = useCallback(
    ({ item }: { item: FeedRow }) =>
      renderFeedRow(item, { newLabel, onToggleFold: toggleFold }),
    [newLabel, toggleFold],
  );
  const hasFooter = feed.storyCount > 0 && !feed.hasNextPage;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <FlashList
        ref={feed.listRef}
        testID="feed-list"
        data={feed.rows}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        renderItem={renderItem}
        drawDistance={feed.isAtTop ? TOP_DRAW_DISTANCE : SCROLLED_DRAW_DISTANCE}
        ListHeaderComponent={FeedListHeader}
        ListEmptyComponent={<FeedPlaceholder filters={results.filters} />}
        ListFooterComponent={
          hasFooter ? <ListFooter storyCount={feed.storyCount} /> : null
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
});

export const FeedList = () => {
  const results = useFeedResults();
  return results && <ResultList results={results} />;
};

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { flexGrow: 1 },
  footer: { gap: spacing.lg, padding: spacing.lg, paddingBottom: spacing.xl },
});
