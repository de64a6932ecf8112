import { useTranslation } from 'react-i18next';
import { SearchField } from '../../../components/common/SearchField';
import { FilterMenuChip } from '../../../components/events/FilterMenuChip';
import { ToggleChipRow } from '../../../components/events/ToggleChipRow';
import { EVENT_CATEGORIES, TIME_WINDOWS } from '../../../config/events';
import { THEATERS } from '../../../config/theaters';
import { DEFAULT_FILTERS } from '../../../domain/feed/filterEvents';
import { CATEGORY_SYMBOLS } from '../../../theme/symbols';
import { toggleItem } from '../../../utils/collections';
import { useFeedFilter } from './useFeedFilter';
import { usePrecomputedSearchText } from './usePrecomputedSearchText';

export const QueryFilter = () => {
  const { t } = useTranslation();
  const [query, setQuery] = useFeedFilter('query');
  usePrecomputedSearchText();
  return (
    <SearchField
      value={query}
      placeholder={t('feed.search.placeholder')}
      clearLabel={t('feed.search.clear')}
      onChangeText={setQuery}
    />
  );
};

export const ToggleFilters = () => {
  const { t } = useTranslation();
  const [categories, setCategories] = useFeedFilter('categories');
  const [isSeriousOnly, setIsSeriousOnly] = useFeedFilter('isSeriousOnly');
  return (
    <ToggleChipRow
      chips={[
        {
          label: t('feed.filters.serious'),
          accessibilityHint: t('feed.filters.seriousHint'),
          symbol: { icon: 'alert', hue: 'amber' },
          isSelected: isSeriousOnly,
          onPress: () => setIsSeriousOnly(!isSeriousOnly),
        },
        ...EVENT_CATEGORIES.map(category => ({
          label: t(`common.categories.${category}`),
          symbol: CATEGORY_SYMBOLS[category],
          isSelected: categories.includes(category),
          onPress: () => setCategories(toggleItem(categories, category)),
        })),
      ]}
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

export const WindowFilter = ({ isCompact }: { isCompact: boolean }) => {
  const { t } = useTranslation();
  const [timeWindow, setTimeWindow] = useFeedFilter('window');
  return (
    <FilterMenuChip
      title={t('feed.filters.window')}
      label={
        isCompact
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
