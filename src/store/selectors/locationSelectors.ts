import { rankCountries } from '../../domain/locations/rankCountries';
import { createStoryIndex } from '../../domain/locations/storyIndex';
import type { LocationRef } from '../../types/location.types';
import type { RootState } from '../store.types';
import { createAppSelector } from './createAppSelector';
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
