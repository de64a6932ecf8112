import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { IconButton } from '../../components/common/IconButton';
import { StatusMessage } from '../../components/common/StatusMessage';
import { showToast } from '../../components/common/ToastHost';
import { SavedSearchCard } from '../../components/events/SavedSearchCard';
import { SearchNameDialog } from '../../components/events/SearchNameDialog';
import { useTranslation } from '../../contexts/TranslationContext';
import { useApplySavedSearch } from '../../hooks/useApplySavedSearch';
import { useOpenTab } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import {
  selectSavedSearches,
  selectSavedSearchSummaries,
} from '../../store/selectors/savedSearchSelectors';
import {
  searchDeleted,
  searchUpdated,
} from '../../store/slices/savedSearchesSlice';
import { addSearch } from '../../store/thunks/savedSearchThunks';
import { spacing } from '../../theme/metrics';
import type { SavedSearch } from '../../types/feed.types';
import { SearchAlertButton } from '../alerts/SearchAlertButton';
import { ScreenLayout } from '../common/ScreenLayout';
import { ScrollContent } from '../common/ScrollContent';
import { useUndoToast } from '../../hooks/useUndoToast';

export const SavedSearchesScreen = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const applySearch = useApplySavedSearch();
  const offerUndo = useUndoToast();
  const searches = useAppSelector(selectSavedSearches);
  const summaries = useAppSelector(selectSavedSearchSummaries);
  const [isEditing, setIsEditing] = useState(false);
  const [searchToRename, setSearchToRename] = useState<SavedSearch | null>(
    null,
  );
  const hasSearches = searches.length > 0;

  const handleUndo = (search: SavedSearch) => {
    if (!dispatch(addSearch(search))) {
      showToast({ message: t('feed.savedSearches.nameExists') });
    }
  };

  const handleDelete = (search: SavedSearch) => {
    dispatch(searchDeleted(search.id));
    offerUndo({
      recordId: search.id,
      formatMessage: count => t('feed.savedSearches.deleted', { count }),
      restoreRecord: () => handleUndo(search),
    });
  };

  const handleRename = (id: string, name: string) => {
    dispatch(searchUpdated({ id, name }));
    setSearchToRename(null);
  };

  return (
    <ScreenLayout
      title={t('feed.savedSearches.title')}
      actions={
        hasSearches && (
          <IconButton
            icon={isEditing ? 'check' : 'playlist-edit'}
            label={
              isEditing
                ? t('feed.savedSearches.finishEditing')
                : t('feed.savedSearches.startEditing')
            }
            color={isEditing ? 'accent' : 'text'}
            onPress={() => setIsEditing(!isEditing)}
          />
        )
      }
    >
      <ScrollContent>
        {hasSearches ? (
          <View style={styles.list}>
            {summaries.map(({ search, newMatchCount }) => (
              <SavedSearchCard
                key={search.id}
                search={search}
                newMatchCount={newMatchCount}
                isEditing={isEditing}
                alertButton={<SearchAlertButton search={search} />}
                onApply={() => applySearch(search)}
                onRename={() => setSearchToRename(search)}
                onDelete={() => handleDelete(search)}
              />
            ))}
          </View>
        ) : (
          <StatusMessage
            icon="text-box-search-outline"
            title={t('feed.savedSearches.emptyTitle')}
            message={t('feed.savedSearches.emptyMessage')}
            action={{
              label: t('feed.openFeed'),
              onPress: () => openTab('Feed'),
            }}
          />
        )}
        {hasSearches && !isEditing && (
          <AppText variant="caption" color="secondaryText" isCentered>
            {t('feed.savedSearches.hint')}
          </AppText>
        )}
      </ScrollContent>
      {searchToRename && (
        <SearchNameDialog
          title={t('feed.savedSearches.renameTitle')}
          filters={searchToRename}
          initialName={searchToRename.name}
          otherSearches={searches.filter(({ id }) => id !== searchToRename.id)}
          onSubmit={name => handleRename(searchToRename.id, name)}
          onCancel={() => setSearchToRename(null)}
        />
      )}
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingBottom: spacing.xs },
});
