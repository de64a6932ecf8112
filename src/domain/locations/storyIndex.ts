import type { WorldEvent } from '../../types/event.types';
import type { CityRef, LocationRef } from '../../types/location.types';
import type { Story } from '../../types/story.types';
import { createLazyGetter } from '../../utils/createLazyGetter';
import { KM_PER_DEGREE } from '../geo/distance';
import { getLocationId } from './locationRefs';
import { hasOwnCoordinates, isEventInLocation } from './matchLocation';

const NO_STORIES: Story[] = [];

/** The reports within one degree of latitude, each with the index of its story. */
interface LatitudeBand {
  reports: WorldEvent[];
  storyIndexes: number[];
}

const indexByCountry = (stories: readonly Story[]): Map<string, Story[]> => {
  const storiesByCountry = new Map<string, Story[]>();
  const addStory = (countryCode: string, story: Story) => {
    const countryStories = storiesByCountry.get(countryCode);
    if (!countryStories) {
      storiesByCountry.set(countryCode, [story]);
    } else if (countryStories[countryStories.length - 1] !== story) {
      countryStories.push(story);
    }
  };
  stories.forEach(story =>
    story.reports.forEach(({ countryCode, affectedCountryCodes }) => {
      if (countryCode !== null) {
        addStory(countryCode, story);
      }
      affectedCountryCodes?.forEach(code => addStory(code, story));
    }),
  );
  return storiesByCountry;
};

const indexByLatitude = (stories: readonly Story[]) => {
  const bands = new Map<number, LatitudeBand>();
  stories.forEach((story, storyIndex) =>
    story.reports.forEach(report => {
      if (!hasOwnCoordinates(report)) {
        return;
      }
      const degree = Math.floor(report.lat);
      const band = bands.get(degree);
      if (band) {
        band.reports.push(report);
        band.storyIndexes.push(storyIndex);
      } else {
        bands.set(degree, { reports: [report], storyIndexes: [storyIndex] });
      }
    }),
  );
  return bands;
};

/**
 * Indexes `stories` by location. A story is in every location that one of its
 * reports is in. Each result keeps the order of `stories`, and its own identity.
 */
export const createStoryIndex = (stories: readonly Story[]) => {
  const storiesByCountry = indexByCountry(stories);
  const getBands = createLazyGetter(() => indexByLatitude(stories));
  const cachedCityStories = new Map<string, Story[]>();

  const findCityStories = (city: CityRef): Story[] => {
    const radiusDegrees = city.radiusKm / KM_PER_DEGREE;
    const storyIndexes = new Set<number>();
    for (
      let degree = Math.floor(city.lat - radiusDegrees);
      degree <= city.lat + radiusDegrees;
      degree++
    ) {
      const band = getBands().get(degree);
      band?.reports.forEach((report, index) => {
        if (isEventInLocation(report, city)) {
          storyIndexes.add(band.storyIndexes[index]);
        }
      });
    }
    return Array.from(storyIndexes)
      .sort((a, b) => a - b)
      .map(index => stories[index]);
  };

  const findStories = (location: LocationRef): Story[] => {
    if (location.kind === 'country') {
      return storiesByCountry.get(location.countryCode) ?? NO_STORIES;
    }
    const key = `${getLocationId(location)}:${location.radiusKm}`;
    const cityStories = cachedCityStories.get(key) ?? findCityStories(location);
    cachedCityStories.set(key, cityStories);
    return cityStories;
  };

  return { storiesByCountry, findStories };
};
