import { useTranslation } from 'react-i18next';
import { useIsCompactLayout } from '../../../components/common/useIsCompactLayout';
import { CategoryChips } from '../../../components/events/CategoryChips';
import { FilterMenuChip } from '../../../components/events/FilterMenuChip';
import { SearchField } from '../../../components/events/SearchField';
import { SeriousToggle } from '../../../components/events/SeriousToggle';
import { TIME_WINDOWS } from '../../../config/events';
import { THEATERS } from '../../../config/theaters';
import { DEFAULT_FILTERS } from '../../../domain/feed/filterEvents';
import { toggleItem } from '../../../utils/collections';
import { useFeedFilter } from './useFeedFilter';
import { usePrecomputedSearchText } from './usePrecomputedSearchText';

export const QueryFilter = () => {
  const { t } = useTranslation();
  const [query, setQuery] = useFeedFilter('query');
  usePrecomputedSearchText();
  return (
    <SearchField
      label={t('feed.search.label')}
      placeholder={t('feed.search.placeholder')}
      value={query}
      onChangeText={setQuery}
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
  const [regionId, setRegionId] = useFeedFilter('regionId');
  const getLabel = (id: typeof regionId) =>
    id === null ? t('feed.filters.allRegions') : t(`common.theaters.${id}`);
  return (
    <FilterMenuChip
      title={t('feed.filters.region')}
      label={getLabel(regionId)}
      options={[null, ...THEATERS.map(({ id }) => id)].map(value => ({
        value,
        label: getLabel(value),
      }))}
      selectedValue={regionId}
      defaultValue={DEFAULT_FILTERS.regionId}
      onSelect={setRegionId}
    />
  );
};

export const WindowFilter = () => {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const [regionId] = useFeedFilter('regionId');
  const [timeWindow, setTimeWindow] = useFeedFilter('window');
  return (
    <FilterMenuChip
      title={t('feed.filters.window')}
      label={
        isCompact || regionId !== null
          ? t(`common.windows.${timeWindow}`)
          : t(`feed.filters.windows.${timeWindow}`)
      }
      options={TIME_WINDOWS.map(value => ({
        value,
        label: t(`feed.filters.windows.${value}`),
      }))}
      selectedValue={timeWindow}
      defaultValue={DEFAULT_FILTERS.window}
      onSelect={setTimeWindow}
    />
  );
};
