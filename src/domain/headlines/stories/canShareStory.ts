import type { WorldEvent } from '../../../types/event.types';
import { HOUR_MS } from '../../../utils/time';
import { findSharedTerms, getTitleTerms, isNameTerm } from './extractTerms';
import { getStoryProfile } from './getStoryProfile';
import { GENERIC_TERMS } from './storyTerms';

export const MAX_STORY_GAP_MS = 24 * HOUR_MS;

const MIN_INCIDENT_SEVERITY = 3;

export const isIncident = ({ severity }: WorldEvent): boolean =>
  severity >= MIN_INCIDENT_SEVERITY;

export const areContemporary = (
  first: WorldEvent,
  second: WorldEvent,
): boolean =>
  Math.abs(first.publishedAt - second.publishedAt) <= MAX_STORY_GAP_MS;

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
const areSeriesInstallments = (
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

const areDifferentDisasters = (
  first: WorldEvent,
  second: WorldEvent,
): boolean => {
  const firstKinds = getStoryProfile(first).disasterKinds;
  const secondKinds = getStoryProfile(second).disasterKinds;
  return (
    firstKinds.length > 0 &&
    secondKinds.length > 0 &&
    !firstKinds.some(kind => secondKinds.includes(kind))
  );
};

/** True if `event` has capitalized names, and `other` has neither one of them nor its subject. */
const hasOwnNames = (event: WorldEvent, other: WorldEvent): boolean => {
  const [subject] = getTitleTerms(event).terms;
  const names = event.title.match(/ [A-Z]\w+/g) ?? [];
  return (
    names.length > 0 &&
    names.every(name => !other.title.includes(name.trim())) &&
    (GENERIC_TERMS.has(subject) ||
      !getTitleTerms(other).terms.includes(subject))
  );
};

/** Cyber reports repeat one formula for every vendor: "Acme patches Gateway zero-day". */
const nameDifferentProducts = (
  first: WorldEvent,
  second: WorldEvent,
): boolean =>
  first.category === 'cyber' &&
  hasOwnNames(first, second) &&
  hasOwnNames(second, first);

/** Locations and parties do not identify a story, and a generic term identifies only an incident. */
const shareSubject = (first: WorldEvent, second: WorldEvent): boolean =>
  getStoryProfile(first).isComparable &&
  getStoryProfile(second).isComparable &&
  findSharedTerms(getTitleTerms(first), getTitleTerms(second)).some(
    term =>
      !isNameTerm(term) &&
      (!GENERIC_TERMS.has(term) || (isIncident(first) && isIncident(second))),
  );

/** False if the titles of two reports show different stories, however similar their words. */
export const canShareStory = (first: WorldEvent, second: WorldEvent): boolean =>
  shareSubject(first, second) &&
  !areSeriesInstallments(first, second) &&
  !areDifferentDisasters(first, second) &&
  !nameDifferentProducts(first, second);
