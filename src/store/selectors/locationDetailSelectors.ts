import { buildLocationDetail } from '../../domain/locations/buildLocationDetail';
import { createCountryRef } from '../../domain/locations/locationRefs';
import type { LocationRef } from '../../types/location.types';
import { createAppSelector } from './createAppSelector';
import { selectStoryIndex } from './locationSelectors';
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
