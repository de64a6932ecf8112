import { useFilterLabels } from '../../../components/events/useFilterLabels';
import { THEATERS } from '../../../config/theaters';
import {
  getRegionCountryCode,
  toCountryRegionId,
} from '../../../domain/feed/feedRegions';
import { useTranslation } from '../../../contexts/TranslationContext';
import { findLocations } from '../../../domain/locations/findLocations';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectWatchlist } from '../../../store/selectors/watchlistSelectors';
import type { FeedRegionId } from '../../../types/feed.types';
import type { LocationRef } from '../../../types/location.types';
import { foldText } from '../../../utils/text';

const MAX_FOUND_COUNTRY_COUNT = 8;
const GENERAL_IDS = [null, 'watchlist'] as const;

const toCountryIds = (locations: readonly LocationRef[]): FeedRegionId[] =>
  locations
    .filter(({ kind }) => kind === 'country')
    .map(({ countryCode }) => toCountryRegionId(countryCode));

/** Lists the regions that match `searchText`. Without it, the countries are the selected one and the watched ones. */
export const useRegionOptions = (
  searchText: string,
  selectedRegionId: FeedRegionId | null,
) => {
  const { language } = useTranslation();
  const { formatRegion } = useFilterLabels();
  const watchlist = useAppSelector(selectWatchlist);
  const text = foldText(searchText.trim());

  const listDefaultCountryIds = () => {
    const countryCode = getRegionCountryCode(selectedRegionId);
    const selectedIds = countryCode ? [toCountryRegionId(countryCode)] : [];
    return Array.from(new Set([...selectedIds, ...toCountryIds(watchlist)]));
  };

  const hasMatchingLabel = (regionId: FeedRegionId | null) =>
    foldText(formatRegion(regionId)).includes(text);

  return {
    generalIds: GENERAL_IDS.filter(hasMatchingLabel),
    countryIds:
      text === ''
        ? listDefaultCountryIds()
        : toCountryIds(findLocations(text, language)).slice(
            0,
            MAX_FOUND_COUNTRY_COUNT,
          ),
    theaterIds: THEATERS.map(({ id }) => id).filter(hasMatchingLabel),
  };
};
