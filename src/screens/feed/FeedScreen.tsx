import { IconButton } from '../../components/common/IconButton';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ScreenLayout } from '../common/ScreenLayout';
import { FeedList } from './list/FeedList';
import { FeedToolbar } from './list/FeedToolbar';
import { NewsUnavailableBanner } from '../coverage/NewsUnavailableBanner';

export const FeedScreen = () => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ScreenLayout
      title={t('common.tabs.Feed')}
      actions={
        <>
          <IconButton
            icon="text-box-search-outline"
            label={t('feed.savedSearches.title')}
            onPress={() => navigation.navigate('SavedSearches')}
          />
          <IconButton
            icon="bookmark-outline"
            label={t('feed.bookmarks.title')}
            onPress={() => navigation.navigate('Bookmarks')}
          />
        </>
      }
      toolbar={<FeedToolbar />}
    >
      <NewsUnavailableBanner />
      <FeedList />
    </ScreenLayout>
  );
};
