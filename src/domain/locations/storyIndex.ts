import type { Coordinates } from '../../types/geo.types';
import type { CityRef, LocationRef } from '../../types/location.types';
import type { Story } from '../../types/story.types';
import { groupBy } from '../../utils/collections';
import { createLazyGetter } from '../../utils/createLazyGetter';
import { KM_PER_DEGREE } from '../geo/distance';
import { getLocationAreaKey } from './locationRefs';
import { hasOwnCoordinates, isWithinRadius } from './matchLocation';

const NO_STORIES: Story[] = [];

/** The stories with a report at one position. Most reports share the position of a city. */
interface StoryPoint {
  position: Coordinates;
  storyIndexes: number[];
}

/** Unique to 0.00001 degrees, or about a meter. A string key costs several times as much. */
const getPointKey = ({ lat, lon }: Coordinates): number =>
  Math.round(lat * 1e5) * 1e8 + Math.round(lon * 1e5);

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

/** Groups the distinct positions of the reports by whole degree of latitude. */
const indexByLatitude = (stories: readonly Story[]) => {
  const points = new Map<number, StoryPoint>();
  const addStory = (position: Coordinates, storyIndex: number) => {
    const key = getPointKey(position);
    const point = points.get(key);
    if (point) {
      point.storyIndexes.push(storyIndex);
    } else {
      points.set(key, { position, storyIndexes: [storyIndex] });
    }
  };
  stories.forEach(({ reports }, storyIndex) => {
    for (let index = 0; index < reports.length; index++) {
      const report = reports[index];
      if (hasOwnCoordinates(report)) {
        addStory(report, storyIndex);
      }
      report.otherCities?.forEach(city => addStory(city, storyIndex));
    }
  });
  return groupBy(Array.from(points.values()), ({ position }) =>
    Math.floor(position.lat),
  );
};

/**
 * Indexes `stories` by location. A story is in every location that one of its
 * reports is in. Each result keeps the order of `stories`, and its own identity.
 */
export const createStoryIndex = (stories: readonly Story[]) => {
  const storiesByCountry = indexByCountry(stories);
  const getPointsByLatitude = createLazyGetter(() => indexByLatitude(stories));
  const cachedCityStories = new Map<string, Story[]>();

  const findCityStories = (city: CityRef): Story[] => {
    const radiusDegrees = city.radiusKm / KM_PER_DEGREE;
    const storyIndexes = new Set<number>();
    for (
      let degree = Math.floor(city.lat - radiusDegrees);
      degree <= city.lat + radiusDegrees;
      degree++
    ) {
      for (const point of getPointsByLatitude().get(degree) ?? []) {
        if (isWithinRadius(point.position, city)) {
          point.storyIndexes.forEach(index => storyIndexes.add(index));
        }
      }
    }
    // A typed array sorts natively, without a comparator.
    return Array.from(
      Uint32Array.from(storyIndexes).sort(),
      index => stories[index],
    );
  };

  const findStories = (location: LocationRef): Story[] => {
    if (location.kind === 'country') {
      return storiesByCountry.get(location.countryCode) ?? NO_STORIES;
    }
    const key = getLocationAreaKey(location);
    const cityStories = cachedCityStories.get(key) ?? findCityStories(location);
    cachedCityStories.set(key, cityStories);
    return cityStories;
  };

  return { storiesByCountry, findStories };
};
