import type { WorldEvent } from '../../../types/event.types';
import { MAX_STORY_GAP_MS } from './adjustSimilarity';
import { getStoryProfile } from './getStoryProfile';

const getLocalName = (event: WorldEvent): string | null =>
  event.locationPrecision === 'country' ? null : event.locationName;

/** Parses neither title, so it can run before they are compared. */
export const haveDifferentScenes = (
  first: WorldEvent,
  second: WorldEvent,
): boolean => {
  const firstName = getLocalName(first);
  const secondName = getLocalName(second);
  return (
    firstName !== null &&
    secondName !== null &&
    firstName !== secondName &&
    !first.title.includes(secondName) &&
    !second.title.includes(firstName)
  );
};

/** A daily series repeats its wording and changes only its figures. */
const areSeriesInstalments = (
  first: WorldEvent,
  second: WorldEvent,
): boolean => {
  const firstNumbers = getStoryProfile(first).numbers;
  const secondNumbers = getStoryProfile(second).numbers;
  return (
    first.sourceDomain === second.sourceDomain &&
    firstNumbers.some(number => !secondNumbers.includes(number)) &&
    secondNumbers.some(number => !firstNumbers.includes(number))
  );
};

/** Only location names are capitalized terms, and a location alone does not identify a story. */
const shareSubject = (first: WorldEvent, second: WorldEvent): boolean => {
  const firstProfile = getStoryProfile(first);
  const secondProfile = getStoryProfile(second);
  return (
    firstProfile.isComparable &&
    secondProfile.isComparable &&
    firstProfile.terms.some(
      term => term === term.toLowerCase() && secondProfile.terms.includes(term),
    )
  );
};

/** False if two reports of one scene cannot be one story, however similar their words. */
export const canShareStory = (first: WorldEvent, second: WorldEvent): boolean =>
  Math.abs(first.publishedAt - second.publishedAt) <= MAX_STORY_GAP_MS &&
  shareSubject(first, second) &&
  !areSeriesInstalments(first, second);
