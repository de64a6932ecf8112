import { FlashList } from '@shopify/flash-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/common/IconButton';
import { StatusMessage } from '../../components/common/StatusMessage';
import { ListHeading } from '../../components/events/ListHeading';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { useOpenTab, useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectBookmarks } from '../../store/selectors/bookmarkSelectors';
import { selectQuarantinedSliceNames } from '../../store/slices/storageSlice';
import { spacing } from '../../theme/metrics';
import type { Bookmark } from '../../types/user.types';
import { ScreenLayout } from '../common/ScreenLayout';
import { ScrollContent } from '../common/ScrollContent';
import { BookmarkCard } from './BookmarkCard';
import { useDeleteBookmark } from './useDeleteBookmark';
import { useExportBookmarks } from './useExportBookmarks';

const getBookmarkKey = (bookmark: Bookmark) => bookmark.eventId;

const NoBookmarks = () => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const isDamaged = useAppSelector(selectQuarantinedSliceNames).includes(
    'bookmarks',
  );
  return isDamaged ? (
    <StatusMessage
      icon="database-alert-outline"
      hue="amber"
      title={t('feed.bookmarks.damagedTitle')}
      message={t('backup.recovery.message')}
      action={{
        label: t('backup.recovery.title'),
        onPress: () =>
          navigation.navigate('Recovery', { sliceName: 'bookmarks' }),
      }}
    />
  ) : (
    <StatusMessage
      icon="bookmark-outline"
      title={t('feed.bookmarks.emptyTitle')}
      message={t('feed.bookmarks.emptyMessage')}
      action={{ label: t('feed.openFeed'), onPress: () => openTab('Feed') }}
    />
  );
};

export const BookmarksScreen = () => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const insets = useSafeAreaInsets();
  const deleteBookmark = useDeleteBookmark();
  const exportBookmarks = useExportBookmarks();
  const bookmarks = useAppSelector(selectBookmarks);
  const count = bookmarks.length;

  return (
    <ScreenLayout
      title={t('feed.bookmarks.title')}
      hidesOfflineBanner
      actions={
        count > 0 && (
          <IconButton
            icon="share-variant-outline"
            label={t('feed.bookmarks.export')}
            onPress={() => exportBookmarks(bookmarks)}
          />
        )
      }
    >
      {count === 0 ? (
        <ScrollContent>
          <NoBookmarks />
        </ScrollContent>
      ) : (
        <FlashList
          data={bookmarks}
          keyExtractor={getBookmarkKey}
          renderItem={({ item }) => (
            <BookmarkCard bookmark={item} onDelete={deleteBookmark} />
          )}
          ListHeaderComponent={
            <ListHeading
              title={t('feed.bookmarks.count', {
                count,
                value: formatNumber(count),
              })}
            />
          }
          // Anchoring would restore the first bookmark above the viewport.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: insets.bottom + spacing.sm }}
        />
      )}
    </ScreenLayout>
  );
};
