import { API_SOURCES } from '../../config/sources';
import { buildLocationDetail } from '../../domain/locations/buildLocationDetail';
import { createCountryRef } from '../../domain/locations/locationRefs';
import type { LocationRef } from '../../types/location.types';
import type { MapFeature } from '../../types/map.types';
import type { RootState } from '../store.types';
import { createAppSelector } from './createAppSelector';
import { selectStoryIndex } from './locationSelectors';
import { selectEnabledSourceIds } from './sourceSelectors';
import { selectWatchedLocation } from './watchlistSelectors';

/** Each open page needs a selector of its own. A watched city has the radius that the reader chose. */
export const createLocationDetailSelector = (requestedLocation: LocationRef) =>
  createAppSelector(
    [
      state =>
        selectWatchedLocation(state, requestedLocation) ?? requestedLocation,
      selectStoryIndex,
    ],
    (location, { findStories }) =>
      buildLocationDetail(
        location,
        findStories(location),
        findStories(createCountryRef(location.countryCode)),
      ),
  );

/** Empty while the source is off, since its outages would stay "ongoing". Compare results with `shallowEqual`. */
export const selectCountryOutages = (
  state: RootState,
  countryCode: string,
): MapFeature[] => {
  const { id } = API_SOURCES.ioda;
  const outages = selectEnabledSourceIds(state).has(id)
    ? state.mapFeatures.bySourceId[id]
    : undefined;
  return outages?.filter(outage => outage.countryCode === countryCode) ?? [];
};
