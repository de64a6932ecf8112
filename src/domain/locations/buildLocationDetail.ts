import type { CityRef, LocationRef } from '../../types/location.types';
import type { Story } from '../../types/story.types';
import type { TheaterId } from '../../types/theater.types';
import { groupBy } from '../../utils/collections';
import { isHazard } from '../events/eventPredicates';
import { getCountryPoint } from '../geo/countries';
import { findTheaterId } from '../theaters/findTheaterId';
import { toLocationRef } from './locationRefs';
import { isCountryOnlyStory } from './matchLocation';
import { countNewsPublishers, countSeriousStories } from './summarizeStories';

const MAX_CITY_COUNT = 3;
const MAX_THEATER_COUNT = 3;

export interface LocationDetail {
  location: LocationRef;
  /** News and hazards, newest first. */
  stories: Story[];
  seriousCount: number;
  publisherCount: number;
  /** Newest first. */
  newsStories: Story[];
  /** Most severe first. */
  hazardStories: Story[];
  /** For a city, the stories that name only its country, most severe first. */
  countryOnlyStories: Story[];
  /** For a country, its cities with the most stories. */
  reportedCities: CityRef[];
  theaterIds: TheaterId[];
}

const compareBySeverity = (a: Story, b: Story): number =>
  b.severity - a.severity || b.lead.publishedAt - a.lead.publishedAt;

/** Returns the groups of `stories` with an equal key, the largest first. */
const groupByFrequency = <Key>(
  stories: readonly Story[],
  getKey: (story: Story) => Key,
): [Key, Story[]][] =>
  Array.from(groupBy(stories, getKey)).sort(
    ([, a], [, b]) => b.length - a.length,
  );

const findReportedCities = (domesticStories: readonly Story[]): CityRef[] =>
  groupByFrequency(
    domesticStories.filter(({ lead }) => lead.locationPrecision === 'city'),
    ({ lead }) => lead.locationName,
  )
    .slice(0, MAX_CITY_COUNT)
    .map(([, [{ lead }]]) => toLocationRef(lead))
    .filter(location => location?.kind === 'city');

/** A country can extend into theaters that do not contain its label point, as China does. */
const findTheaterIds = (
  location: LocationRef,
  domesticStories: readonly Story[],
): TheaterId[] => {
  const point =
    location.kind === 'city' ? location : getCountryPoint(location.countryCode);
  const theaterIds = new Set([
    point && findTheaterId(point),
    ...groupByFrequency(domesticStories, ({ lead }) => lead.regionId).map(
      ([theaterId]) => theaterId,
    ),
  ]);
  return Array.from(theaterIds)
    .filter(theaterId => theaterId !== null)
    .slice(0, MAX_THEATER_COUNT);
};

/** `countryStories` are those of the location's country, and equal `stories` for a country. */
export const buildLocationDetail = (
  location: LocationRef,
  stories: Story[],
  countryStories: readonly Story[],
): LocationDetail => {
  const { countryCode } = location;
  const isCity = location.kind === 'city';
  const domesticStories = isCity
    ? []
    : stories.filter(({ lead }) => lead.countryCode === countryCode);
  return {
    location,
    stories,
    seriousCount: countSeriousStories(stories),
    publisherCount: countNewsPublishers(stories),
    newsStories: stories.filter(({ lead }) => !isHazard(lead)),
    hazardStories: stories
      .filter(({ lead }) => isHazard(lead))
      .sort(compareBySeverity),
    countryOnlyStories: isCity
      ? countryStories
          .filter(
            story =>
              isCountryOnlyStory(story, countryCode) &&
              !stories.includes(story),
          )
          .sort(compareBySeverity)
      : [],
    reportedCities: findReportedCities(domesticStories),
    theaterIds: findTheaterIds(location, domesticStories),
  };
};
