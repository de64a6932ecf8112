import { API_SOURCES } from '../../config/sources';
import { rankCountries } from '../../domain/locations/rankCountries';
import { createStoryIndex } from '../../domain/locations/storyIndex';
import type { LocationRef } from '../../types/location.types';
import type { RootState } from '../store.types';
import { createAppSelector } from './createAppSelector';
import { selectEnabledSourceIds } from './sourceSelectors';
import { selectStories } from './storySelectors';

export const selectStoryIndex = createAppSelector(
  [selectStories],
  createStoryIndex,
);

/** Has only the countries with a story. */
export const selectStoriesByCountry = (state: RootState) =>
  selectStoryIndex(state).storiesByCountry;

/** Newest first. The result keeps its identity until the stories change. */
export const selectLocationStories = (
  state: RootState,
  location: LocationRef,
) => selectStoryIndex(state).findStories(location);

/** The countries with a story, the most affected first. */
export const selectRankedCountryCodes = createAppSelector(
  [selectStoriesByCountry],
  rankCountries,
);

/** Empty while the source is off, since its outages would stay "ongoing". */
export const selectOutages = createAppSelector(
  [
    state => state.mapFeatures.bySourceId[API_SOURCES.ioda.id],
    selectEnabledSourceIds,
  ],
  (outages = [], enabledSourceIds) =>
    enabledSourceIds.has(API_SOURCES.ioda.id) ? outages : [],
);

/** The countries with an ongoing outage. */
export const selectOutageCountryCodes = createAppSelector(
  [selectOutages],
  outages =>
    outages
      .filter(({ details }) => details.kind === 'outage' && details.isOngoing)
      .map(({ countryCode }) => countryCode),
);
