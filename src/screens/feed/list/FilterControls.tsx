import { OptionDialog } from '../../../components/common/OptionDialog';
import { useIsCompactLayout } from '../../../components/common/useIsCompactLayout';
import { CategoryChips } from '../../../components/events/CategoryChips';
import { FilterMenuChip } from '../../../components/events/FilterMenuChip';
import { SearchField } from '../../../components/events/SearchField';
import { SeriousToggle } from '../../../components/events/SeriousToggle';
import { useFilterLabels } from '../../../components/events/useFilterLabels';
import { TIME_WINDOWS } from '../../../config/events';
import { useTranslation } from '../../../contexts/TranslationContext';
import { DEFAULT_FILTERS } from '../../../domain/feed/filterEvents';
import { toggleItem } from '../../../utils/collections';
import { RegionDialog } from './RegionDialog';
import { useFeedFilter } from './useFeedFilter';

/** `onEdit` is called on focus and on each change. */
export const QueryFilter = ({ onEdit }: { onEdit(): void }) => {
  const { t } = useTranslation();
  const [query, setQuery] = useFeedFilter('query');

  // Android's Back hides the keyboard but keeps the focus, so no new focus event precedes the next edit.
  const handleChangeText = (text: string) => {
    setQuery(text);
    if (text !== '') {
      onEdit();
    }
  };

  return (
    <SearchField
      label={t('feed.search.label')}
      placeholder={t('feed.search.placeholder')}
      value={query}
      onChangeText={handleChangeText}
      onFocus={onEdit}
    />
  );
};

export const SeverityFilter = () => {
  const [isSeriousOnly, setIsSeriousOnly] = useFeedFilter('isSeriousOnly');
  return (
    <SeriousToggle
      isOn={isSeriousOnly}
      onToggle={() => setIsSeriousOnly(!isSeriousOnly)}
    />
  );
};

export const CategoryFilter = () => {
  const [categories, setCategories] = useFeedFilter('categories');
  return (
    <CategoryChips
      selectedCategories={categories}
      onToggle={category => setCategories(toggleItem(categories, category))}
    />
  );
};

export const RegionFilter = () => {
  const { t } = useTranslation();
  const { formatRegion } = useFilterLabels();
  const [regionId, setRegionId] = useFeedFilter('regionId');
  return (
    <FilterMenuChip
      title={t('feed.filters.region')}
      label={formatRegion(regionId)}
      isActive={regionId !== DEFAULT_FILTERS.regionId}
      renderDialog={closeDialog => (
        <RegionDialog
          selectedRegionId={regionId}
          onSelect={setRegionId}
          onDismiss={closeDialog}
        />
      )}
    />
  );
};

export const WindowFilter = () => {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const [regionId] = useFeedFilter('regionId');
  const [timeWindow, setTimeWindow] = useFeedFilter('window');
  const title = t('feed.filters.window');
  return (
    <FilterMenuChip
      title={title}
      label={
        isCompact || regionId !== null
          ? t(`common.windows.${timeWindow}`)
          : t(`feed.filters.windows.${timeWindow}`)
      }
      isActive={timeWindow !== DEFAULT_FILTERS.window}
      renderDialog={closeDialog => (
        <OptionDialog
          title={title}
          options={TIME_WINDOWS.map(value => ({
            value,
            label: t(`feed.filters.windows.${value}`),
          }))}
          selectedValue={timeWindow}
          onSelect={setTimeWindow}
          onDismiss={closeDialog}
        />
      )}
    />
  );
};
