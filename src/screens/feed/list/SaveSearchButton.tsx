import { useState } from 'react';
import { Keyboard } from 'react-native';
import { TextButton } from '../../../components/common/TextButton';
import { showToast } from '../../../components/common/ToastHost';
import { useIsCompactLayout } from '../../../components/common/useIsCompactLayout';
import { SearchNameDialog } from '../../../components/events/SearchNameDialog';
import { useFilterLabels } from '../../../components/events/useFilterLabels';
import { useTranslation } from '../../../contexts/TranslationContext';
import { suggestSearchName } from '../../../domain/feed/suggestSearchName';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { selectFeedFilters } from '../../../store/selectors/feedSelectors';
import { selectSavedSearches } from '../../../store/selectors/savedSearchSelectors';
import { saveCurrentSearch } from '../../../store/thunks/savedSearchThunks';
import { MAX_CONTROL_FONT_SCALE } from '../../../theme/typography';

const SaveSearchDialog = ({ onClose }: { onClose(): void }) => {
  const { t } = useTranslation();
  const { formatCriteria } = useFilterLabels();
  const dispatch = useAppDispatch();
  const filters = useAppSelector(selectFeedFilters);
  const savedSearches = useAppSelector(selectSavedSearches);

  const handleSubmit = (name: string) => {
    dispatch(saveCurrentSearch(name));
    onClose();
    showToast({ message: t('feed.savedSearches.saved') });
  };

  return (
    <SearchNameDialog
      title={t('feed.savedSearches.save')}
      filters={filters}
      initialName={suggestSearchName(formatCriteria(filters), savedSearches)}
      otherSearches={savedSearches}
      onSubmit={handleSubmit}
      onCancel={onClose}
    />
  );
};

export const SaveSearchButton = () => {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const handlePress = () => {
    // The dialog avoids only a keyboard that opens after it has mounted.
    Keyboard.dismiss();
    setIsDialogOpen(true);
  };

  return (
    <>
      <TextButton
        label={t(isCompact ? 'common.save' : 'feed.savedSearches.saveShort')}
        aria-label={t('feed.savedSearches.save')}
        icon="plus"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        onPress={handlePress}
      />
      {isDialogOpen && (
        <SaveSearchDialog onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
};
