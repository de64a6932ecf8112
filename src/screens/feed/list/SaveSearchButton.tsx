import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { TextButton } from '../../../components/common/TextButton';
import { showToast } from '../../../components/common/ToastHost';
import { SearchNameDialog } from '../../../components/events/SearchNameDialog';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { selectFeedFilters } from '../../../store/selectors/feedSelectors';
import { selectSavedSearches } from '../../../store/selectors/savedSearchSelectors';
import { saveCurrentSearch } from '../../../store/thunks/savedSearchThunks';

export const SaveSearchButton = ({ isCompact }: { isCompact: boolean }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const filters = useAppSelector(selectFeedFilters);
  const savedSearches = useAppSelector(selectSavedSearches);
  const [status, setStatus] = useState<'idle' | 'naming' | 'saved'>('idle');

  // A toast shown before the dialog has unmounted would go to the dialog's host and close with it.
  useEffect(() => {
    if (status === 'saved') {
      showToast({ message: t('feed.savedSearches.saved') });
      setStatus('idle');
    }
  }, [status, t]);

  const handlePress = () => {
    // The dialog avoids only a keyboard that opens after it has mounted.
    Keyboard.dismiss();
    setStatus('naming');
  };

  const handleSubmit = (name: string) => {
    dispatch(saveCurrentSearch(name));
    setStatus('saved');
  };

  return (
    <>
      <TextButton
        label={t(isCompact ? 'common.save' : 'feed.savedSearches.saveShort')}
        aria-label={t('feed.savedSearches.save')}
        icon="plus"
        onPress={handlePress}
      />
      {status === 'naming' && (
        <SearchNameDialog
          title={t('feed.savedSearches.save')}
          filters={filters}
          otherSearches={savedSearches}
          onSubmit={handleSubmit}
          onCancel={() => setStatus('idle')}
        />
      )}
    </>
  );
};
