import type { WorldEvent } from '../../types/event.types';
import {
  computeSimilarity,
  listSharedKinds,
} from '../stories/matching/extractTerms';
import { getTitleTerms } from '../stories/matching/reportProfile';
import { canJoinStory, haveDistantLocations } from '../stories/storyLimits';
import { isIncident } from './eventPredicates';

const LIVE_TITLE_PATTERN =
  /^[^:]{0,40}\b(live|latest|updates|live blog)( ?:| [-–—|] )/i;
const LIVE_URL_PATTERN = /\/live(-?blog|-updates|-news)?\//i;

const MIN_REWORDING_SIMILARITY = 0.45;

export const isLiveBlog = ({
  title,
  url,
}: Pick<WorldEvent, 'title' | 'url'>): boolean =>
  LIVE_TITLE_PATTERN.test(title) || LIVE_URL_PATTERN.test(url);

const isRewording = (stored: WorldEvent, event: WorldEvent): boolean =>
  computeSimilarity(getTitleTerms(stored), getTitleTerms(event)) >=
  MIN_REWORDING_SIMILARITY;

const shareSubjectTerm = (stored: WorldEvent, event: WorldEvent): boolean =>
  listSharedKinds(getTitleTerms(stored), getTitleTerms(event)).some(
    kind => kind !== 'country',
  );

const haveConflictingAnalyses = (
  first: WorldEvent,
  second: WorldEvent,
): boolean => {
  const categories = [first.category, second.category];
  const countryCodes = [first.countryCode, second.countryCode];
  return (
    (categories[0] !== categories[1] && !categories.includes('breaking')) ||
    (countryCodes[0] !== countryCodes[1] && !countryCodes.includes(null)) ||
    haveDistantLocations(first, second)
  );
};

/** A live blog keeps its date, so the limits of a story apply to the time of the fetch. */
const continuesLiveBlogIncident = (
  stored: WorldEvent,
  event: WorldEvent,
): boolean =>
  isRewording(stored, event) &&
  isIncident(stored) === isIncident(event) &&
  !haveConflictingAnalyses(stored, event) &&
  canJoinStory({ ...event, publishedAt: event.fetchedAt }, [stored]);

/**
 * Decides whether two different headlines at one URL are versions of one
 * article. `isStoredListed` is true if the feed lists both at once.
 */
export const isSameArticle = (
  stored: WorldEvent,
  event: WorldEvent,
  isStoredListed: boolean,
): boolean => {
  if (isLiveBlog(stored) || isLiveBlog(event)) {
    return continuesLiveBlogIncident(stored, event);
  }
  if (
    shareSubjectTerm(stored, event) &&
    !haveConflictingAnalyses(stored, event)
  ) {
    return true;
  }
  return (
    !isStoredListed &&
    (isRewording(stored, event) ||
      (event.summary !== '' && event.summary === stored.summary) ||
      (event.category === 'breaking' && stored.category === 'breaking'))
  );
};
