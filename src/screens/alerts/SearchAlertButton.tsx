import { IconButton } from '../../components/common/IconButton';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppDispatch } from '../../hooks/useAppStore';
import { searchUpdated } from '../../store/slices/savedSearchesSlice';
import type { SavedSearch } from '../../types/feed.types';

export const SearchAlertButton = ({
  search: { id, name, isAlertEnabled },
}: {
  search: SavedSearch;
}) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <IconButton
      icon={isAlertEnabled ? 'bell-ring' : 'bell-outline'}
      label={t(isAlertEnabled ? 'alerts.disableFor' : 'alerts.enableFor', {
        name,
      })}
      color={isAlertEnabled ? 'accent' : 'secondaryText'}
      size={22}
      onPress={() =>
        dispatch(searchUpdated({ id, isAlertEnabled: !isAlertEnabled }))
      }
    />
  );
};
